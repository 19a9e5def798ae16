import { plural } from '@business-day/shared'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { showFailure } from '@/components/Snackbar'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { confirm } from '@/platform/dialogs'

interface Props {
  count: number
  readAgain: () => Promise<void>
  setAside: () => Promise<void>
}

export function UnreadableCard({ count, readAgain, setAside }: Props) {
  async function askToDismiss() {
    const agreed = await confirm({
      title: 'Stop showing this?',
      message: 'What couldn’t be read won’t be sent, even after an update.',
      yes: 'Dismiss',
      no: 'Keep',
      destructive: true,
    })
    if (agreed) await setAside().catch(showFailure)
  }
  return (
    <Card>
      <Text variant="strong">{plural(count, 'saved check-in')} can’t be read</Text>
      <Notice
        tone="bad"
        message="This phone’s storage is damaged, or a newer version of the app wrote to it. Update the app, and check today’s rosters for anyone who is missing."
      />
      <Stack row wrap gap="sm">
        <Button label="Dismiss" kind="outline" onPress={askToDismiss} />
        <Button grow label="Try again" onPress={() => void readAgain()} />
      </Stack>
    </Card>
  )
}
