export { ImportScreen as default } from '@/features/customer-files/ImportScreen'
