export { PaymentsSetupScreen as default } from '@/features/payments/PaymentsSetupScreen'
