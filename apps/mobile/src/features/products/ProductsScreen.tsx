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
import { Button } from '@/components/Button'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { Empty, Loaded } from '@/components/States'
import { ArchivableList } from '@/features/setup/ArchivableList'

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
    <Screen
      title="Packs & passes"
      onRefresh={read.refetch}
      footer={
        <Button
          grow
          icon="add"
          label="Add a pack or pass"
          onPress={() => router.push('/setup/products/new')}
        />
      }
    >
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="ticket-outline"
              title="No packs or passes yet"
              hint="Add one, and the desk can sell it. A pack holds credits. A pass or membership is unlimited until it ends."
            />
          ) : (
            <ArchivableList items={items} row={row} />
          )
        }
      </Loaded>
    </Screen>
  )
}
