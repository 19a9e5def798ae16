import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Stack } from './Stack'
import { Tappable, type TappableProps } from './Tappable'
import { Text } from './Text'

interface Props extends Pick<TappableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  title: string
  detail?: string
  icon?: IconName
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode
  /** In place of the chevron. A row that can be pressed must hold no control of its own. */
  trailing?: ReactNode
  danger?: boolean
  onPress?: () => void
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  danger,
  onPress,
  ...control
}: Props) {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={danger ? 'bad' : 'accent'} />)}
      <Stack gap="none" grow>
        <Text variant={detail ? 'strong' : 'body'} color={danger ? 'bad' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="quiet">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} color="quiet" />)}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Tappable {...control} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: spacing.sm,
  },
})
