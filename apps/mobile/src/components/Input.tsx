import type { ReactNode, Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { radius, spacing, themedStyles, typography, useColors } from '@/theme'
import { IconButton } from './Button'
import { Icon, type IconName } from './Icon'
import { Stack } from './Stack'
import { Tappable } from './Tappable'
import { Text } from './Text'

export interface LabelledProps {
  label: string
  hint?: string
  error?: string
}

/** A control with its label above, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="label" color="quiet">
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text role={error ? 'alert' : undefined} variant="small" color={error ? 'bad' : 'quiet'}>
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  )
}

export interface InputProps extends LabelledProps, TextInputProps {
  ref?: Ref<TextInput>
}

export function Input({ label, hint, error, ...rest }: InputProps) {
  const styles = useStyles()
  const colors = useColors()
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        {...rest}
        style={[
          styles.box,
          styles.text,
          rest.multiline && styles.multiline,
          !!error && styles.wrong,
        ]}
      />
    </Labelled>
  )
}

interface PickerButtonProps extends LabelledProps {
  value: string | undefined
  icon?: IconName
  onPress: () => void
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  value,
  icon = 'chevron-down',
  onPress,
  ...labels
}: PickerButtonProps) {
  const styles = useStyles()
  return (
    <Labelled {...labels}>
      <Tappable
        aria-label={`${labels.label}: ${value ?? 'choose'}`}
        onPress={onPress}
        style={[styles.box, styles.row, !!labels.error && styles.wrong]}
      >
        <Text variant="input" color={value ? 'text' : 'quiet'} style={styles.fill}>
          {value ?? 'Choose'}
        </Text>
        <Icon name={icon} size={18} color="quiet" />
      </Tappable>
    </Labelled>
  )
}

interface SearchProps {
  label: string
  value: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
}

export function SearchInput({ label, ...rest }: SearchProps) {
  const styles = useStyles()
  const colors = useColors()
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        {...rest}
        style={[styles.box, styles.text, styles.searchBox]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" size={18} color="quiet" />
      </View>
      {rest.value ? (
        <IconButton
          label="Clear search"
          icon="close-circle"
          onPress={() => rest.onChangeText('')}
          style={styles.clear}
        />
      ) : null}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  text: { ...typography.input, color: colors.text },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  wrong: { borderColor: colors.bad },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  search: { justifyContent: 'center' },
  searchBox: { minHeight: 44, paddingHorizontal: 42, borderRadius: radius.pill },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}))
