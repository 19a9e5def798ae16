import { formatDay } from '@business-day/shared'
import { StyleSheet, View } from 'react-native'
import { Calendar, type DateData } from 'react-native-calendars'
import { radius, spacing, themedStyles, useColors } from '@/theme'
import { IconButton } from '../Button'
import { Stack } from '../Stack'
import { Tappable } from '../Tappable'
import { Text } from '../Text'

export interface MonthProps {
  /** Dates are `2027-01-06`. The month shown first is this one's, or else `opensAt`'s. */
  value: string | undefined
  opensAt: string
  onChange: (date: string) => void
  /** Given the first day of the month that the arrows turn to. */
  onMonthChange?: (first: string) => void
  minDate?: string
  /** Days that get a dot, each with what a screen reader says for it. */
  marks?: Record<string, string>
}

// The library reads its theme once, so it is left clear and the parts below take the app's colours.
const clear = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {} },
}

export function MonthGrid({ value, opensAt, onChange, onMonthChange, minDate, marks }: MonthProps) {
  const styles = useStyles()
  const markedDates = Object.fromEntries(
    Object.entries(marks ?? {}).map(([date, label]) => [date, { accessibilityLabel: label }]),
  )
  return (
    <View style={styles.card}>
      <Calendar
        current={value ?? opensAt}
        minDate={minDate}
        firstDay={1}
        hideExtraDays
        theme={clear}
        customHeader={MonthHeader}
        dayComponent={Day}
        markedDates={
          value
            ? { ...markedDates, [value]: { ...markedDates[value], selected: true } }
            : markedDates
        }
        onDayPress={({ dateString }) => onChange(dateString)}
        onMonthChange={({ dateString }) => onMonthChange?.(`${dateString.slice(0, 8)}01`)}
      />
    </View>
  )
}

interface HeaderProps {
  month: { toString: (format: string) => string }
  addMonth: (count: number) => void
}

function MonthHeader({ month, addMonth }: HeaderProps) {
  return (
    <>
      <Stack row>
        <IconButton label="Previous month" icon="chevron-back" onPress={() => addMonth(-1)} />
        <Text variant="heading" centered style={fixed.share}>
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton label="Next month" icon="chevron-forward" onPress={() => addMonth(1)} />
      </Stack>
      <Stack row gap="none" aria-hidden>
        {['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((name) => (
          <Text
            key={name}
            variant="small"
            color="quiet"
            centered
            maxFontSizeMultiplier={1.2}
            style={fixed.share}
          >
            {name}
          </Text>
        ))}
      </Stack>
    </>
  )
}

interface DayProps {
  date?: DateData
  state?: string
  marking?: { selected?: boolean; accessibilityLabel?: string }
  onPress?: (date?: DateData) => void
}

function Day({ date, state, marking = {}, onPress }: DayProps) {
  const colors = useColors()
  if (!date) return null
  const { selected = false, accessibilityLabel: mark } = marking
  const ink = selected ? 'onBrand' : 'accent'
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={[formatDay(date.dateString), mark].filter(Boolean).join(', ')}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[fixed.day, selected && { backgroundColor: colors.brand }]}
    >
      <Text
        variant={selected ? 'strong' : 'body'}
        color={selected ? 'onBrand' : 'text'}
        figures
        maxFontSizeMultiplier={1.5}
      >
        {date.day}
      </Text>
      <View style={[fixed.dot, mark ? { backgroundColor: colors[ink] } : undefined]} />
    </Tappable>
  )
}

const fixed = StyleSheet.create({
  share: { flex: 1 },
  day: {
    // Seven of them have to fit across the narrowest phone.
    minWidth: 0,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
})

const useStyles = themedStyles((colors) => ({
  card: {
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}))
