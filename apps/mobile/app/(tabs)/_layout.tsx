export { TabsNavigator as default } from '@/features/navigation/TabsNavigator'
