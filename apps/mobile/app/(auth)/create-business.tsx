export { CreateBusinessScreen as default } from '@/features/account/CreateBusinessScreen'
