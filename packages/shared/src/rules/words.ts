/** `1 place`, `2 places` */
export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`

// Letters that Unicode does not split into a base and an accent.
const unsplit: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
}

/** Text as search compares it: no case, accents or apostrophes. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’`]/g, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => unsplit[letter] ?? letter)

export const searchWords = (query: string) =>
  fold(query)
    .split(/[\s,]+/)
    .filter(Boolean)

/** Whether every word of the query is in the text, in any order. */
export function matchesSearch(text: string, query: string): boolean {
  const folded = fold(text)
  return searchWords(query).every((word) => folded.includes(word))
}
