import { formatDay, routes } from '@business-day/shared'
import { router } from 'expo-router'
import { useState } from 'react'
import { usePagedRead } from '@/api/hooks'
import { Button } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { Chips } from '@/components/Chips'
import { ListRow } from '@/components/ListRow'
import { Pill } from '@/components/Pill'
import { Screen } from '@/components/Screen'
import { ShowMore } from '@/components/ShowMore'
import { Empty, Loaded } from '@/components/States'
import { statuses } from './statuses'

const whenEmpty = {
  toDo: { title: 'Nothing to fix', hint: 'If something is broken or missing, report it.' },
  done: { title: 'Nothing is done yet', hint: 'Issues move here when they are marked done.' },
}

export function IssuesScreen() {
  const [show, setShow] = useState<'toDo' | 'done'>('toDo')
  const issues = usePagedRead(routes.listIssues, { query: { show } })
  return (
    <Screen
      title="Issues"
      onRefresh={issues.refetch}
      footer={
        <Button
          grow
          icon="add"
          label="Report an issue"
          onPress={() => router.push('/issues/new')}
        />
      }
    >
      <Chips
        label="Show"
        value={show}
        onChange={setShow}
        options={[
          { value: 'toDo', label: 'To do' },
          { value: 'done', label: 'Done' },
        ]}
      />
      <Loaded read={issues}>
        {(items) =>
          items.length === 0 ? (
            <Empty icon="construct-outline" {...whenEmpty[show]} />
          ) : (
            <ListCard>
              {items.map(({ id, title, status, reportedByName, createdAt }) => (
                <ListRow
                  key={id}
                  title={title}
                  detail={`${reportedByName} · ${formatDay(createdAt)}`}
                  trailing={<Pill {...statuses[status]} />}
                  onPress={() => router.push(`/issues/${id}`)}
                />
              ))}
            </ListCard>
          )
        }
      </Loaded>
      <ShowMore read={issues} label="Show older" />
    </Screen>
  )
}
