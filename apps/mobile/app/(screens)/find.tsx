export { FindScreen as default } from '@/features/today/FindScreen'
