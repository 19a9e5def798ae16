import { Screen } from '@/components/Screen'

export function NameScreen() {
  return (
    <Screen title="Your name" back={false}>
      {null}
    </Screen>
  )
}
