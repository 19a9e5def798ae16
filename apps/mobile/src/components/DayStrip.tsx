import { formatDay } from '@business-day/shared'
import { ScrollView, View } from 'react-native'
import { radius, spacing, themedStyles } from '@/theme'
import { Tappable } from './Tappable'
import { Text } from './Text'
import { useNarrow } from './useCramped'

export interface StripDay {
  date: string
  /** A colour for each dot under the date. */
  dots?: string[]
  /** What the dots mean, for a screen reader. */
  summary?: string
}

interface Props {
  days: StripDay[]
  value: string | undefined
  onChange: (date: string) => void
}

const MOST_DOTS = 3

/** One day among a run of them. It scrolls sideways when they don't all fit a thumb. */
export function DayStrip({ days, value, onChange }: Props) {
  const styles = useStyles()
  const narrow = useNarrow()
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.days, narrow && styles.tight]}
    >
      {days.map(({ date, dots = [], summary }) => {
        const selected = date === value
        const [weekday, dayOfMonth] = formatDay(date).split(' ')
        return (
          <Tappable
            key={date}
            role="radio"
            aria-checked={selected}
            aria-label={summary ? `${formatDay(date)}, ${summary}` : formatDay(date)}
            onPress={() => onChange(date)}
            style={[styles.day, selected && styles.selected]}
          >
            <Text variant="small" color={selected ? 'onBrand' : 'quiet'}>
              {weekday}
            </Text>
            <Text variant="heading" color={selected ? 'onBrand' : 'text'} figures>
              {dayOfMonth}
            </Text>
            <View style={styles.dots}>
              {dots.slice(0, MOST_DOTS).map((backgroundColor, index) => (
                <View
                  key={index}
                  style={[styles.dot, selected ? styles.lit : { backgroundColor }]}
                />
              ))}
            </View>
          </Tappable>
        )
      })}
    </ScrollView>
  )
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  days: { flexGrow: 1, gap: 5 },
  // Lets the seventh day show at the edge, so that the strip is seen to scroll.
  tight: { gap: 1 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  dots: { flexDirection: 'row', gap: 3, height: 6, marginTop: 2 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  lit: { backgroundColor: colors.gold },
}))
