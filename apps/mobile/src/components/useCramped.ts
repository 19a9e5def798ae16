import { useWindowDimensions } from 'react-native'

const ROOMY_FROM = 290

/** Whether the text is so large for the screen that side-by-side parts have to stack. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < ROOMY_FROM
}

const USUAL_FROM = 360

/** Whether this is one of the smallest phones, where decoration has to give way to words. */
export const useNarrow = () => useWindowDimensions().width < USUAL_FROM
