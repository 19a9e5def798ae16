import { Screen } from '@/components/Screen'

export function CreateBusinessScreen() {
  return (
    <Screen title="Create" back={false}>
      {null}
    </Screen>
  )
}
