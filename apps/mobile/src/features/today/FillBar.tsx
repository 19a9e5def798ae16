import type { SessionSummary } from '@business-day/shared'
import { View } from 'react-native'
import { radius, themedStyles } from '@/theme'

/** Arrived, still to come and free, as shares of the room. The figures beside it say the same. */
export function FillBar({ session: { arrived, booked, placesLeft } }: { session: SessionSummary }) {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.arrived, { flexGrow: arrived }]} />
      <View style={[styles.toCome, { flexGrow: booked - arrived }]} />
      <View style={{ flexGrow: placesLeft }} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.quietFill,
  },
  arrived: { backgroundColor: colors.arrived },
  toCome: { backgroundColor: colors.brandLine },
}))
