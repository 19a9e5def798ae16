import { expect, test } from 'vitest'
import { matchesSearch } from './words'

test.each([
  ['Ana Díaz', 'diaz'],
  ['Ana Díaz', 'DÍAZ, ana'],
  ['Søren O’Neill', "o'neill soren"],
  ['Łucja Weiß', 'lucja weiss'],
])('%s is found by “%s”', (name, query) => {
  expect(matchesSearch(name, query)).toBe(true)
})

test('every word has to match', () => {
  expect(matchesSearch('Ana Díaz', 'ana okafor')).toBe(false)
})
