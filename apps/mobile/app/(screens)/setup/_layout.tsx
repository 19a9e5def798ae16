export { SetupNavigator as default } from '@/features/setup/SetupNavigator'
