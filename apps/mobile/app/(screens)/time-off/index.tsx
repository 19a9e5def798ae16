export { TimeOffScreen as default } from '@/features/time-off/TimeOffScreen'
