import { Screen } from '@/components/Screen'

export function WeekScreen() {
  return (
    <Screen title="Week" back={false}>
      {null}
    </Screen>
  )
}
