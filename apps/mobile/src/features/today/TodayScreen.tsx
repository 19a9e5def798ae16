import { Screen } from '@/components/Screen'

export function TodayScreen() {
  return (
    <Screen title="Today" back={false}>
      {null}
    </Screen>
  )
}
