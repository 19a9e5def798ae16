export { ScheduleNavigator as default } from '@/features/schedule/ScheduleNavigator'
