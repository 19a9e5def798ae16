import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { draftActivity } from './draft'

/** The samples are model-labelled. A null label means that the text doesn't settle the field. */
function score(file) {
  const lines = readFileSync(new URL(`samples/${file}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
  const misses = lines.flatMap((line) => {
    const { text, currency, names, ...labels } = JSON.parse(line)
    const { name = null, durationMin = null, priceMinor = null } = draftActivity(text, currency)
    const isNamed = names.some((label) => label.toLowerCase() === name?.toLowerCase())
    return [
      !isNamed && { field: 'name', got: name, text },
      durationMin !== labels.durationMin && { field: 'duration', got: durationMin, text },
      priceMinor !== labels.priceMinor && { field: 'price', got: priceMinor, text },
    ].filter(Boolean)
  })
  const fields = lines.length * 3
  return { fields, right: fields - misses.length, misses }
}

test.for(['tuning', 'held-out'])(
  'of the %s descriptions, 90% of fields are right and no price is wrong',
  async (file, { annotate }) => {
    const { fields, right, misses } = score(file)
    await annotate(
      `${right} of ${fields} right. ${misses.map((miss) => JSON.stringify(miss)).join('\n')}`,
    )
    expect(misses.filter(({ field, got }) => field === 'price' && got !== null)).toEqual([])
    expect(right / fields).toBeGreaterThanOrEqual(0.9)
  },
)
