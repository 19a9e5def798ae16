const CONTEXT_CHARS = 60

export interface Span {
  from: number
  to: number
}

/** A number found in the text, with the words of its clause on either side. */
export interface Mention extends Span {
  /** NaN where it is plainly a price or a length, but not one that can be used. */
  value: number
  before: string
  after: string
}

export interface Reader {
  pattern: RegExp
  /** Gives nothing to pass over the match. */
  read(
    parts: Record<string, string | undefined>,
    around: Pick<Mention, 'before' | 'after'>,
  ): number | undefined
}

/** Builds a case-blind pattern from a template, dropping the line breaks that lay it out. */
export const pattern = (parts: TemplateStringsArray, ...pieces: string[]) =>
  new RegExp(String.raw(parts, ...pieces).replace(/\n\s*/g, ''), 'i')

/** Latin letters. The class of all letters takes half a second to compile when it is case-blind. */
export const LETTERS = 'a-zà-öø-ɏ'

export const WORD_START = String.raw`(?<![${LETTERS}\d])`
export const WORD_END = String.raw`(?![${LETTERS}\d])`

/** Ends a clause. A point or comma inside a number doesn't. */
export const CLAUSE_END = /[;!?\n|•·()]|[.,](?!\d)|(?<!\d),/

function around(text: string, { from, to }: Span) {
  const before = text.slice(Math.max(0, from - CONTEXT_CHARS), from).split(CLAUSE_END)
  const after = text
    .slice(to, to + CONTEXT_CHARS)
    .replace(/^ ?\(/, ' ')
    .split(CLAUSE_END)
  return { before: (before.at(-1) ?? '').trimStart(), after: (after[0] ?? '').trimEnd() }
}

const globals = new WeakMap<RegExp, RegExp>()

/** `matchAll` would work on a copy, and compiling these again takes longer than all the rest. */
function* matchesOf(pattern: RegExp, text: string) {
  const global = globals.get(pattern) ?? new RegExp(pattern, 'gi')
  globals.set(pattern, global)
  global.lastIndex = 0
  for (let match = global.exec(text); match; match = global.exec(text)) yield match
}

/** In the order of the text. Where two readers match the same words, the earlier one has them. */
export function findMentions(text: string, readers: Reader[]): Mention[] {
  const mentions: Mention[] = []
  const taken = new Uint8Array(text.length)
  for (const reader of readers) {
    for (const match of matchesOf(reader.pattern, text)) {
      const span = { from: match.index, to: match.index + match[0].length }
      if (taken.subarray(span.from, span.to).includes(1)) continue
      const context = around(text, span)
      const value = reader.read(match.groups ?? {}, context)
      if (value === undefined) continue
      taken.fill(1, span.from, span.to)
      mentions.push({ ...span, ...context, value })
    }
  }
  return mentions.sort((a, b) => a.from - b.from)
}

/** The mention whose value the whole of a group agrees on, trying each group in turn. */
export const agreed = (...groups: Mention[][]) =>
  groups.find(
    (group) => group.length > 0 && group.every(({ value }) => value === group[0]?.value),
  )?.[0]

/** A test of the words on either side of a mention. */
export const beside =
  (before: RegExp, after: RegExp) => (mention: Pick<Mention, 'before' | 'after'>) =>
    before.test(mention.before) || after.test(mention.after)

/** The text with each span overwritten, so that positions still hold. */
export function blankOut(text: string, spans: Span[], filler: string): string {
  const units = text.split('')
  for (const { from, to } of spans) units.fill(filler, from, to)
  return units.join('')
}
