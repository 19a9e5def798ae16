import {
  formatDayAndClock,
  mayUpdateIssue,
  routes,
  type Issue,
  type IssueStatus,
} from '@business-day/shared'
import { useLocalSearchParams } from 'expo-router'
import { useMembership } from '@/api/account'
import { useRead, useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Pill } from '@/components/Pill'
import { Screen } from '@/components/Screen'
import { showFailure } from '@/components/Snackbar'
import { Stack } from '@/components/Stack'
import { Loaded } from '@/components/States'
import { Text } from '@/components/Text'
import { IssuePhoto } from './IssuePhoto'
import { statuses } from './statuses'

const moves: Record<IssueStatus, { to: IssueStatus; label: string }[]> = {
  open: [
    { to: 'inProgress', label: 'Start work' },
    { to: 'done', label: 'Mark done' },
  ],
  inProgress: [
    { to: 'open', label: 'Back to open' },
    { to: 'done', label: 'Mark done' },
  ],
  done: [{ to: 'open', label: 'Reopen' }],
}

function StatusButtons({ issue }: { issue: Issue }) {
  const update = useWrite(routes.updateIssue)
  return moves[issue.status].map(({ to, label }) => (
    <Button
      key={to}
      grow
      kind={to === 'done' ? 'primary' : 'outline'}
      label={label}
      busy={update.isPending && update.variables.body.status === to}
      onPress={() =>
        update.mutate({ params: { id: issue.id }, body: { status: to } }, { onError: showFailure })
      }
    />
  ))
}

export function IssueScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { role, user } = useMembership()
  const read = useRead(routes.getIssue, { params: { id } })
  return (
    <Screen
      title="Issue"
      onRefresh={read.refetch}
      footer={
        read.data &&
        mayUpdateIssue({ role, userId: user.id }, read.data) && <StatusButtons issue={read.data} />
      }
    >
      <Loaded read={read}>
        {({ title, note, status, reportedByName, createdAt, photoUrls }) => (
          <>
            <Card>
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              <Stack row wrap gap="sm">
                <Pill {...statuses[status]} />
                <Text variant="small" color="quiet">
                  {reportedByName} · {formatDayAndClock(createdAt)}
                </Text>
              </Stack>
              {note ? <Text selectable>{note}</Text> : null}
            </Card>
            {photoUrls.map((url, at) => (
              <IssuePhoto key={url} url={url} label={`Photo ${at + 1}`} />
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
