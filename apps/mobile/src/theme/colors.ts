import { brightest, legibleOn, mix } from '@business-day/shared'

const white = '#FFFFFF'

const light = {
  page: '#FBF7F1',
  card: white,
  line: '#E9E2DA',
  /** The outline of a field, which has to be found by eye. */
  edge: '#948C90',
  text: '#2F2A2C',
  quiet: '#6A6368',
  quietFill: '#F1ECE6',
  good: '#17663A',
  goodFill: '#DFF3E4',
  warning: '#6F4A00',
  warningFill: '#FCEFCB',
  bad: '#A3231B',
  badFill: '#FCE3E1',
  bar: '#2F2A2C',
  arrived: '#1E7F48',
}

const dark: typeof light = {
  page: '#171415',
  card: '#231F21',
  line: '#393335',
  edge: '#7D7579',
  text: '#F4EFEA',
  quiet: '#B5ADB1',
  quietFill: '#322C2F',
  good: '#8FDCAA',
  goodFill: '#173623',
  warning: '#F2CE7E',
  warningFill: '#3B2E0E',
  bad: '#FFB0A8',
  badFill: '#451C19',
  bar: '#453E41',
  arrived: '#5CC585',
}

const fixed = {
  onBrand: white,
  gold: '#F0D9A8',
  glass: 'rgba(255,255,255,0.12)',
  scrim: 'rgba(0,0,0,0.5)',
  scanGround: '#1B1819',
  scanShade: 'rgba(27,24,25,0.8)',
  scanGood: '#1E7F48',
  scanBad: '#B3261E',
  clear: 'transparent',
  /** For telling apart businesses whose brand colour is the same. */
  spares: ['#8A5A12', '#1F6670', '#4B4A9E', '#4C6B1F'],
}

/** The palette for a brand colour, shaded as far as it takes for text on or in it to keep 4.5:1. */
export function paletteFor(brandColor: string, isDark: boolean) {
  const base = isDark ? dark : light
  // Dark enough for gold text on the gradient's light end, and for white on a glass tile there.
  const brandEnd = legibleOn(white, mix(brandColor, white, 0.1), 6.6)
  const brand = legibleOn(white, brandColor, 8.5)
  const lively = mix(brandColor, brightest(brandColor), isDark ? 0.7 : 0.3)
  const brandFill = isDark ? mix(base.card, brandColor, 0.3) : mix(base.card, lively, 0.11)
  const accent = isDark ? legibleOn(brandFill, lively, 7) : legibleOn(brandFill, brandColor, 6)
  return {
    ...base,
    ...fixed,
    /** A ground for `onBrand` text. */
    brand: isDark ? brandEnd : brand,
    header: [brand, brandEnd] as const,
    /** The brand as text or an icon on the page, a card or `brandFill`. */
    accent,
    brandFill,
    brandLine: mix(base.card, isDark ? accent : legibleOn(base.card, lively, 6), 0.36),
  }
}

export type Palette = ReturnType<typeof paletteFor>

export type Tone = 'good' | 'warning' | 'bad' | 'quiet'
