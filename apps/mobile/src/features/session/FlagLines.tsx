import { StyleSheet } from 'react-native'
import { Icon } from '@/components/Icon'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useCramped } from '@/components/useCramped'
import { isWarning, type Flag } from './flags'

/** With `split`, each warning has a line of its own. Otherwise everything shares one. */
export function FlagLines({ flags, split }: { flags: Flag[]; split: boolean }) {
  const lines = useCramped() ? 3 : 1
  const groups = split
    ? [...flags.filter(isWarning).map((flag) => [flag]), flags.filter((flag) => !isWarning(flag))]
    : [flags]
  return groups.map((group, index) => {
    const warning = group.find(isWarning)
    const facts = group.filter((flag) => flag !== warning).map(({ label }) => label)
    return (
      group.length > 0 && (
        <Stack key={index} row gap="xs">
          {warning && <Icon name="alert-circle" size={14} color="warning" />}
          <Text variant="small" color="quiet" numberOfLines={lines} style={styles.words}>
            {warning && (
              <Text variant="label" color="warning">
                {warning.label}
              </Text>
            )}
            {warning ? facts.map((fact) => ` · ${fact}`).join('') : facts.join(' · ')}
          </Text>
        </Stack>
      )
    )
  })
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } })
