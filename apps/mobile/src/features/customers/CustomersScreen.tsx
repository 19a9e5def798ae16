import { Screen } from '@/components/Screen'

export function CustomersScreen() {
  return (
    <Screen title="Customers" back={false}>
      {null}
    </Screen>
  )
}
