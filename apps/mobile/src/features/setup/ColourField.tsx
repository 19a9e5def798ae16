import { StyleSheet } from 'react-native'
import { useField } from '@/components/form/fields'
import { Icon } from '@/components/Icon'
import { Labelled, type LabelledProps } from '@/components/Input'
import { Stack } from '@/components/Stack'
import { Tappable } from '@/components/Tappable'
import { radius, useColors } from '@/theme'
import { brandChoices } from '@/theme/brandChoices'

export function ColourField({ name, ...labels }: LabelledProps & { name: string }) {
  const { value, onChange, error } = useField<string>(name)
  const borderColor = useColors().edge
  return (
    <Labelled {...labels} error={error}>
      <Stack row wrap role="radiogroup" aria-label={labels.label}>
        {Object.entries(brandChoices).map(([label, colour]) => (
          <Tappable
            key={colour}
            role="radio"
            aria-label={label}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={[styles.swatch, { backgroundColor: colour, borderColor }]}
          >
            {colour === value && <Icon name="checkmark" size={24} color="onBrand" />}
          </Tappable>
        ))}
      </Stack>
    </Labelled>
  )
}

const styles = StyleSheet.create({
  swatch: {
    borderRadius: radius.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
