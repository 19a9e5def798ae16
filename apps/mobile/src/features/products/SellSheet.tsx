import type { Customer } from '@business-day/shared'
import { Sheet } from '@/components/Sheet'
import { SellProduct } from './SellProduct'

interface Props {
  customer: Pick<Customer, 'id' | 'name'>
  onClose: () => void
}

export function SellSheet({ customer, onClose }: Props) {
  return (
    <Sheet title="Sell a pack or pass" subtitle={`To ${customer.name}`} onClose={onClose}>
      <SellProduct customer={customer} onDone={onClose} />
    </Sheet>
  )
}
