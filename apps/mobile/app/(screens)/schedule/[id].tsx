export { EditSessionScreen as default } from '@/features/schedule/EditSessionScreen'
