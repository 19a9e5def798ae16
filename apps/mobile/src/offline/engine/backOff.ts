const FIRST_MS = 1000

/** Doubles with each failure up to `capMs`. The jitter keeps a team's phones from calling in step. */
export const backOffMs = (failures: number, capMs: number, random: number) =>
  Math.min(capMs, FIRST_MS * 2 ** failures) * (0.5 + random / 2)
