export { JoinBusinessScreen as default } from '@/features/account/JoinBusinessScreen'
