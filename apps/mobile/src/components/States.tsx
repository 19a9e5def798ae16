import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { spacing, useColors } from '@/theme'
import { Button } from './Button'
import { Icon, type IconName } from './Icon'
import { Stack } from './Stack'
import { Text } from './Text'

interface EmptyProps {
  icon: IconName
  title: string
  /** What to do next. */
  hint?: string
  children?: ReactNode
}

export function Empty({ icon, title, hint, children }: EmptyProps) {
  return (
    <Stack gap="sm" style={styles.state}>
      <Icon name={icon} size={36} />
      <Text variant="heading" centered>
        {title}
      </Text>
      {hint ? (
        <Text color="quiet" centered>
          {hint}
        </Text>
      ) : null}
      {children}
    </Stack>
  )
}

export function Loading() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={useColors().accent}
      style={styles.state}
    />
  )
}

export interface Read<Data> {
  data: Data | undefined
  error: (Error & { refused?: boolean }) | null
  isFetching: boolean
  refetch: () => unknown
}

/** A spinner, then the data or the reason with Retry. Data outlasts a lost signal, not a refusal. */
export function Loaded<Data>({
  read,
  children,
}: {
  read: Read<Data>
  children: (data: Data) => ReactNode
}) {
  const { data, error, isFetching, refetch } = read
  if (data !== undefined && !error?.refused) return children(data)
  if (!error || isFetching) return <Loading />
  return (
    <Empty
      icon={error.refused ? 'lock-closed-outline' : 'cloud-offline-outline'}
      title="Couldn’t load this"
      hint={error.message}
    >
      <Button label="Retry" kind="outline" icon="refresh" onPress={() => refetch()} />
    </Empty>
  )
}

const styles = StyleSheet.create({ state: { alignItems: 'center', padding: spacing.xl } })
