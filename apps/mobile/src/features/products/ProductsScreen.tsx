import {
  describeProduct,
  formatMoney,
  productKindNames,
  routes,
  type Product,
} from '@business-day/shared'
import { router } from 'expo-router'
import { useMembership } from '@/api/account'
import { useRead } from '@/api/hooks'
import { ListRow } from '@/components/ListRow'
import { SetupList } from '@/features/setup/SetupList'

export function ProductsScreen() {
  const { business } = useMembership()
  const read = useRead(routes.listProducts, {})
  const row = (product: Product) => (
    <ListRow
      key={product.id}
      title={product.name}
      detail={[
        productKindNames[product.kind],
        formatMoney(product.priceMinor, business.currency),
        describeProduct(product),
      ].join(' · ')}
      onPress={() => router.push(`/setup/products/${product.id}`)}
    />
  )
  return (
    <SetupList
      title="Packs & passes"
      read={read}
      row={row}
      empty={{
        icon: 'ticket-outline',
        title: 'No packs or passes yet',
        hint: 'Add one, and the desk can sell it. A pack holds credits. A pass or membership is unlimited until it ends.',
      }}
      addLabel="Add a pack or pass"
      onAdd={() => router.push('/setup/products/new')}
    />
  )
}
