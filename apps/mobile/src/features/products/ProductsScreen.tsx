import {
  describeProduct,
  formatMoney,
  productKindNames,
  routes,
  type Product,
} from '@business-day/shared'
import { router } from 'expo-router'
import { Fragment } from 'react'
import { useMembership } from '@/api/account'
import { useRead } from '@/api/hooks'
import { Button } from '@/components/Button'
import { ListCard, SectionTitle } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { Empty, Loaded } from '@/components/States'

const groupsOf = (products: Product[]) =>
  [
    { title: 'On sale', products: products.filter(({ active }) => active) },
    { title: 'Archived', products: products.filter(({ active }) => !active) },
  ].filter((group) => group.products.length > 0)

export function ProductsScreen() {
  const { business, may } = useMembership()
  const read = useRead(routes.listProducts, {})
  const editable = may('setup')
  return (
    <Screen
      title="Packs & passes"
      onRefresh={read.refetch}
      footer={
        editable && (
          <Button
            grow
            icon="add"
            label="Add a pack or pass"
            onPress={() => router.push('/setup/products/new')}
          />
        )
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
            groupsOf(items).map(({ title, products }) => (
              <Fragment key={title}>
                <SectionTitle title={title} />
                <ListCard>
                  {products.map((product) => (
                    <ListRow
                      key={product.id}
                      title={product.name}
                      detail={[
                        productKindNames[product.kind],
                        formatMoney(product.priceMinor, business.currency),
                        describeProduct(product),
                      ].join(' · ')}
                      onPress={
                        editable ? () => router.push(`/setup/products/${product.id}`) : undefined
                      }
                    />
                  ))}
                </ListCard>
              </Fragment>
            ))
          )
        }
      </Loaded>
    </Screen>
  )
}
