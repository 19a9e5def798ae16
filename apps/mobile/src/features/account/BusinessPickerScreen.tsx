import { Screen } from '@/components/Screen'

export function BusinessPickerScreen() {
  return (
    <Screen title="Businesses" back={false}>
      {null}
    </Screen>
  )
}
