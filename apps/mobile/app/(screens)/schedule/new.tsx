export { NewSessionScreen as default } from '@/features/schedule/NewSessionScreen'
