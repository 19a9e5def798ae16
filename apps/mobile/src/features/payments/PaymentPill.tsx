import type { PaymentStatus } from '@business-day/shared'
import type { ComponentProps } from 'react'
import { Pill } from '@/components/Pill'

const looks: Record<PaymentStatus, ComponentProps<typeof Pill>> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'time-outline' },
  paid: { label: 'Paid', tone: 'good', icon: 'checkmark' },
  failed: { label: 'Declined', tone: 'bad', icon: 'close' },
  expired: { label: 'Expired', tone: 'quiet', icon: 'hourglass-outline' },
}

export const PaymentPill = ({ status }: { status: PaymentStatus }) => <Pill {...looks[status]} />
