import { useColors } from '@/theme'

/** Screens draw their own headers. The ground shows while one is loading or sliding in. */
export const useStackOptions = () => ({
  headerShown: false,
  title: 'Business Day',
  contentStyle: { backgroundColor: useColors().page },
})
