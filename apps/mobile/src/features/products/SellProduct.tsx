import { describeProduct, formatMoney, routes, type Customer } from '@business-day/shared'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { useRead, useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Failure } from '@/components/Failure'
import { RadioList } from '@/components/RadioList'
import { showSnack } from '@/components/Snackbar'
import { Empty, Loaded } from '@/components/States'
import { Text } from '@/components/Text'
import { useSheetWrite } from '@/components/useSheetWrite'

interface Props {
  customer: Pick<Customer, 'id' | 'name'>
  onDone: () => void
}

/** Picks a pack, pass or membership and records its sale. It goes inside a sheet. */
export function SellProduct({ customer, onDone }: Props) {
  const { business, may } = useMembership()
  const products = useRead(routes.listProducts, {})
  const sell = useWrite(routes.sellProduct)
  const { finish, error } = useSheetWrite(onDone)
  const [productId, setProductId] = useState<string>()
  const money = (minor: number) => formatMoney(minor, business.currency)

  return (
    <Loaded read={products}>
      {({ items }) => {
        const onSale = items.filter(({ active }) => active)
        const chosen = onSale.find(({ id }) => id === productId)
        if (onSale.length === 0)
          return (
            <Empty
              icon="ticket-outline"
              title="Nothing to sell yet"
              hint={`${may('setup') ? 'Add' : 'A manager can add'} packs and passes in Setup.`}
            />
          )
        return (
          <>
            <RadioList
              label="What to sell"
              value={productId}
              onChange={setProductId}
              options={onSale.map((product) => ({
                value: product.id,
                label: product.name,
                detail: `${money(product.priceMinor)} · ${describeProduct(product)}`,
              }))}
            />
            <Text variant="small" color="quiet">
              Take the money at the desk. It can be used from today.
            </Text>
            <Failure error={error} />
            <Button
              label={chosen ? `Sell for ${money(chosen.priceMinor)}` : 'Sell'}
              disabled={!chosen}
              busy={sell.isPending}
              onPress={() =>
                chosen &&
                finish(
                  sell.mutateAsync({ body: { customerId: customer.id, productId: chosen.id } }),
                  ({ name }) => showSnack(`Sold ${name} to ${customer.name}`),
                )
              }
            />
          </>
        )
      }}
    </Loaded>
  )
}
