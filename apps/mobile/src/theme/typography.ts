import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { Platform, StyleSheet, type TextStyle } from 'react-native'

export const fonts = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold }

const face = (font: keyof typeof fonts, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: Platform.OS === 'web' ? `${font}, system-ui, sans-serif` : font,
  fontSize,
  lineHeight,
})

export const typography = StyleSheet.create({
  display: face('Inter_700Bold', 28, 34),
  title: face('Inter_700Bold', 22, 28),
  heading: face('Inter_600SemiBold', 16, 22),
  strong: face('Inter_600SemiBold', 15, 20),
  body: face('Inter_400Regular', 15, 21),
  // Under 16, iOS browsers zoom in on a focused field.
  input: face('Inter_400Regular', 16, 22),
  label: face('Inter_600SemiBold', 13, 18),
  small: face('Inter_400Regular', 13, 18),
})
