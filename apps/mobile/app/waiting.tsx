export { WaitingScreen as default } from '@/features/sync/WaitingScreen'
