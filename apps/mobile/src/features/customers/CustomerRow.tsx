import type { CustomerSummary } from '@business-day/shared'
import { Avatar } from '@/components/Avatar'
import { ListRow } from '@/components/ListRow'

interface Props {
  customer: CustomerSummary
  onPress?: (customer: CustomerSummary) => void
}

export function CustomerRow({ customer, onPress }: Props) {
  const { name, email, phone } = customer
  return (
    <ListRow
      title={name}
      detail={[email, phone].filter(Boolean).join(' · ') || 'No e-mail or phone'}
      leading={<Avatar name={name} />}
      onPress={onPress && (() => onPress(customer))}
    />
  )
}
