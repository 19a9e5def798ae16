export { NewTimeOffScreen as default } from '@/features/time-off/NewTimeOffScreen'
