export { BillingScreen as default } from '@/features/setup/BillingScreen'
