import { clockOf, formatDate, plural, type ImportRun } from '@business-day/shared'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { radius, themedStyles } from '@/theme'

const outcomeOf = ({ added, known, granted, errorCount }: ImportRun) =>
  [
    `Added ${plural(added, 'customer')}.`,
    known > 0 && `${plural(known, 'was', 'were')} here already.`,
    granted > 0 && `Gave ${plural(granted, 'pack or pass', 'packs and passes')}.`,
    errorCount > 0 && `Left out ${plural(errorCount, 'row')}.`,
  ]
    .filter(Boolean)
    .join(' ')

export function ImportProgress({ run }: { run: ImportRun }) {
  const styles = useStyles()
  const started = `${formatDate(run.startedAt)}, ${clockOf(run.startedAt)}`
  if (run.status === 'done')
    return <Notice tone="good" message={`Import of ${started}: ${outcomeOf(run)}`} />
  if (run.status === 'stopped')
    return (
      <Notice
        tone="bad"
        message={`The import of ${started} stopped early. ${outcomeOf(run)} Import the same file again to finish.`}
      />
    )
  const done = run.added + run.known
  return (
    <Card>
      <Text variant="strong" figures>
        Importing: {done.toLocaleString('en')} of {plural(run.total, 'customer')}
      </Text>
      <View
        role="progressbar"
        aria-label="Import"
        aria-valuemin={0}
        aria-valuemax={run.total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${(100 * done) / (run.total || 1)}%` }]} />
      </View>
      <Text variant="small" color="quiet">
        You can leave this screen. The import carries on.
      </Text>
    </Card>
  )
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.line },
  bar: { height: 8, backgroundColor: colors.accent },
}))
