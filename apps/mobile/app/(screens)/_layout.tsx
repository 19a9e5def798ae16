export { ScreensNavigator as default } from '@/features/navigation/ScreensNavigator'
