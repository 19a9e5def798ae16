import { Screen } from '@/components/Screen'

export function JoinBusinessScreen() {
  return (
    <Screen title="Join" back={false}>
      {null}
    </Screen>
  )
}
