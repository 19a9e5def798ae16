import type { Need, NeedKind } from '@business-day/shared'
import { router } from 'expo-router'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useMembership } from '@/api/account'
import { Card, SectionTitle } from '@/components/Card'
import { Icon, type IconName } from '@/components/Icon'
import { Pill } from '@/components/Pill'
import { Tappable, type TappableProps } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { spacing } from '@/theme'

interface Fix {
  icon: IconName
  one: (id: string, maySchedule: boolean) => string
  /** The screen that lists them all. Without one, the group unfolds in place. */
  all?: string
}

const fixes: Record<NeedKind, Fix> = {
  refusedCheckIn: {
    icon: 'alert-circle-outline',
    one: () => '/couldnt-sync',
    all: '/couldnt-sync',
  },
  cover: {
    icon: 'swap-horizontal-outline',
    one: (id, maySchedule) => (maySchedule ? `/sessions/${id}?open=staff` : '/cover'),
    all: '/cover',
  },
  short: { icon: 'people-outline', one: (id) => `/sessions/${id}` },
  waiting: { icon: 'hourglass-outline', one: (id) => `/sessions/${id}?open=waiting` },
  form: { icon: 'document-text-outline', one: () => '/forms', all: '/forms' },
  issue: { icon: 'construct-outline', one: (id) => `/issues/${id}`, all: '/issues' },
}

export function NeedsYou({ needs }: { needs: Need[] }) {
  if (needs.length === 0) return null
  return (
    <Card role="region" aria-label="Needs you" style={styles.card}>
      <SectionTitle title="Needs you">
        <Pill label={String(needs.reduce((sum, { count }) => sum + count, 0))} />
      </SectionTitle>
      {needs.map((need) => (
        <NeedGroup key={need.kind} need={need} />
      ))}
    </Card>
  )
}

function NeedGroup({ need: { kind, id, text, count, items } }: { need: Need }) {
  const { may } = useMembership()
  const [unfolded, setUnfolded] = useState(false)
  const { icon, one, all } = fixes[kind]
  const fix = (itemId: string) => router.push(one(itemId, may('schedule')))
  if (count === 1) return <NeedRow icon={icon} text={text} onPress={() => fix(id)} />
  if (all) return <NeedRow icon={icon} text={text} onPress={() => router.push(all)} />
  return (
    <>
      <NeedRow
        icon={icon}
        text={text}
        aria-expanded={unfolded}
        chevron={unfolded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded &&
        items.map((item) => (
          <NeedRow key={item.id} text={item.text} onPress={() => fix(item.id)} />
        ))}
      {unfolded && count > items.length && (
        <NeedRow
          text={`${count - items.length} more in Week`}
          onPress={() => router.navigate('/week')}
        />
      )}
    </>
  )
}

interface RowProps extends TappableProps {
  text: string
  icon?: IconName
  chevron?: IconName
}

function NeedRow({ text, icon, chevron = 'chevron-forward', ...control }: RowProps) {
  return (
    <Tappable aria-label={text} {...control} style={[styles.row, !icon && styles.inset]}>
      {icon && <Icon name={icon} size={ICON} />}
      <Text numberOfLines={3} style={styles.text}>
        {text}
      </Text>
      <Icon name={chevron} size={16} color="quiet" />
    </Tappable>
  )
}

const ICON = 18
const GAP = 10

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 10, paddingBottom: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingVertical: spacing.xs },
  inset: { paddingLeft: ICON + GAP },
  text: { flex: 1 },
})
