export { DeleteBusinessScreen as default } from '@/features/setup/DeleteBusinessScreen'
