import type { Entitlement } from '@business-day/shared'
import { useState } from 'react'
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { Pill } from '@/components/Pill'
import { Section } from '@/components/Section'
import { describeHolding } from './words'

const looks = {
  active: { label: 'Active', tone: 'good', icon: 'checkmark' },
  used: { label: 'Used up', icon: 'remove' },
  expired: { label: 'Expired', icon: 'hourglass-outline' },
} as const

const ENDED_SHOWN = 2

export function Holdings({ held }: { held: Entitlement[] }) {
  const [all, setAll] = useState(false)
  const active = held.filter(({ status }) => status === 'active')
  const ended = held.filter(({ status }) => status !== 'active')
  return (
    <>
      <Section title="Packs & passes" empty="None yet.">
        {[...active, ...(all ? ended : ended.slice(0, ENDED_SHOWN))].map((holding) => (
          <ListRow
            key={holding.id}
            title={holding.name}
            detail={describeHolding(holding.creditsLeft, holding.lastDay)}
            trailing={<Pill {...looks[holding.status]} />}
          />
        ))}
      </Section>
      {!all && ended.length > ENDED_SHOWN && (
        <Button kind="plain" label="Show older packs" onPress={() => setAll(true)} />
      )}
    </>
  )
}
