import { Children, Fragment, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { radius, spacing, themedStyles } from '@/theme'
import { Stack } from './Stack'
import { Text } from './Text'

export function Card({ style, ...rest }: ViewProps) {
  const styles = useStyles()
  return <View {...rest} style={[styles.card, styles.padded, style]} />
}

/** A card of rows with a line between each. It draws nothing without rows. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles()
  const rows = Children.toArray(children)
  if (rows.length === 0) return null
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={(row as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

export function Divider() {
  return <View style={useStyles().divider} />
}

export function SectionTitle({ title, children }: { title: string; children?: ReactNode }) {
  const styles = useStyles()
  return (
    <Stack row>
      <Text role="heading" aria-level={2} variant="strong" color="accent" style={styles.title}>
        {title}
      </Text>
      {children}
    </Stack>
  )
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: 14,
  },
  padded: { paddingVertical: 14, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.line },
  title: { flex: 1 },
}))
