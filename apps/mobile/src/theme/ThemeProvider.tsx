import { defaultBrandColor } from '@business-day/shared'
import { createContext, use, useMemo, type ReactNode } from 'react'
import { StyleSheet, useColorScheme, type TextStyle } from 'react-native'
import { paletteFor, type Palette } from './colors'

const PaletteContext = createContext(paletteFor(defaultBrandColor, false))

export function ThemeProvider({
  brandColor = defaultBrandColor,
  children,
}: {
  brandColor?: string
  children: ReactNode
}) {
  const isDark = useColorScheme() === 'dark'
  const palette = useMemo(() => paletteFor(brandColor, isDark), [brandColor, isDark])
  return <PaletteContext value={palette}>{children}</PaletteContext>
}

export const useColors = () => use(PaletteContext)

/** Makes a `useStyles` hook whose sheet is built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Palette) => Styles,
) {
  const sheets = new WeakMap<Palette, Styles>()
  const sheetFor = (colors: Palette) => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(define(colors))
    sheets.set(colors, sheet)
    return sheet
  }
  return function useStyles() {
    return sheetFor(useColors())
  }
}

/** A style for each token. On the web, a sheet's styles cost far less to draw than inline ones. */
export const stylesFor = <Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
) =>
  Object.fromEntries(
    Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]),
  ) as Record<Name, Style>
