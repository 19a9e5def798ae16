export { BusinessScreen as default } from '@/features/setup/BusinessScreen'
