export const defaultBrandColor = '#6E2440'

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16))

const hexOf = (values: number[]) =>
  `#${values.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`.toUpperCase()

/** The same hue with its strongest channel at full. Its tints stay colourful where a deep colour's go grey. */
export function brightest(hex: string): string {
  const strongest = Math.max(...channels(hex))
  return hexOf(channels(hex).map((value) => (strongest === 0 ? 255 : (value * 255) / strongest)))
}

/** Moves `from` a share of the way to `to`. */
export function mix(from: string, to: string, share: number): string {
  const target = channels(to)
  return hexOf(channels(from).map((value, at) => value + ((target[at] ?? 0) - value) * share))
}

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channels(hex).map((value) => {
    const share = value / 255
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** The WCAG contrast ratio. */
export function contrast(a: string, b: string): number {
  const [first, second] = [luminance(a) + 0.05, luminance(b) + 0.05]
  return Math.max(first, second) / Math.min(first, second)
}

/** The nearest shade of `colour` that stands out from `ground` by `ratio`. */
export function legibleOn(ground: string, colour: string, ratio = 4.5): string {
  const away = luminance(ground) > 0.18 ? '#000000' : '#FFFFFF'
  for (let share = 0; share < 1; share += 0.02) {
    const shade = mix(colour, away, share)
    if (contrast(shade, ground) >= ratio) return shade
  }
  return away
}
