export { RequestPaymentScreen as default } from '@/features/payments/RequestPaymentScreen'
