import { Screen } from '@/components/Screen'
import { Empty } from '@/components/States'

export function NotForYourRole({ who }: { who: string }) {
  return (
    <Screen title="Not for your role">
      <Empty
        icon="lock-closed-outline"
        title={`Only ${who} can open this`}
        hint="Ask one of them to make the change."
      />
    </Screen>
  )
}
