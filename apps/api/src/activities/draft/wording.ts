import { blankOut, CLAUSE_END, LETTERS, pattern, type Span } from './mentions'
import { NUMBER_WORDS } from './numbers'

const LONGEST_NAME = 60
/** Stands where a price or a length was. */
const GAP = '\uE000'

const DAYS =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun|week)days?|weekends?|mon|tues?|weds?|thur?s?|fri)'
const TIME = String.raw`\d\d?(?:[:.h]\d\d ?(?:[ap]m)?| ?[ap]m)`

const titled = pattern`(?:\b(?:called|named|titled|call it|calling it):? |\b(?:name|title): ?)["“'‘]?(?<name>[^"”\n,.;:!?()${GAP}]+)|["“](?<quoted>[^"”\n]{2,60})["”]`

const leadIn = pattern`^(?:[\s${GAP}*#>"'‘“–—-]|(?:hi|hello|hey|ok|okay|so|please|can you|could you|let['’]s|(?:i|we)(?:['’](?:d|m|re|ll|ve))?|would|am|are|will|be|want|wanna|like|need|going|to
  |add|adding|create|set up|make|start|starting|launch|launching|introducing|offer|offering|do|doing|have|got|teach|teaching|host|hosting|hold|holding|(?<=(?:we|i|to|['’]re|['’]m|are|be) )run(?:ning)?
  |join us|come and try|come to|try|this is|it['’]?s|it is|there['’]s|a|an|the|our|my|brand new|new|weekly|activity|of|for|long|about|around|just|only|every|on|at|each|per person|pp
  |${DAYS}(?: (?:mornings?|afternoons?|evenings?|nights?))?(?= (?:at|we|i|from|\d)|$)|${TIME})(?![${LETTERS}\d'’-]))+`

const tail = pattern`(?:${GAP}| [-–—/@] |: |:$| (?:with|on|at|every|each|this|next|today|tomorrow|tonight|\d+ ?(?:[-–]|to) ?\d+|that|which|where|who|lasting|lasts|runs|takes|costs?|costing|priced?|is|are|it['’]?s|from|in (?:the|our|a|studio|room)|led by|taught|aimed|suitable|open to|ages?|aged|max\w*|up to|about|around|approx\w*|roughly|just|only|all levels|starting|starts|using
  |for(?! (?:[${LETTERS}]+ )?(?:beginners|kids|children|teens|toddlers|seniors|adults|women|men|mums|runners|cyclists|couples|families|babies|improvers)(?! (?:aged?|under|over|\d)))|${DAYS}|${TIME})(?![${LETTERS}\d'’-]))`

const notAName = pattern`^(?:(?:class|session|lesson|activity|price|cost|duration|length|free$|each|per|max\w*|ages?|aged|bring|arrive|lasts?|costs?|not|no|something|up to|drop[ -]?in$|mornings?$|evenings?$)(?![${LETTERS}-])|(?:\d+|${NUMBER_WORDS}) (?:people|places|spots|max))`

const capitalised = (text: string) => text.replace(/^[a-zà-öø-þ]/, (letter) => letter.toUpperCase())

function nameIn(clause: string): string | undefined {
  const [head = ''] = clause.replace(leadIn, '').split(tail)
  const name = head
    .trim()
    .replace(/ (?:and|or|an?|of|to)$|[\s:*'’"”–—-]{1,9}$/i, '')
    .replace(/(?<!\bmaster) (?:class(?:es)?|sessions?)(?= for |$)/i, '')
  return name.length > LONGEST_NAME ||
    name.split(' ').length > 7 ||
    notAName.test(name) ||
    !/\p{L}/u.test(name)
    ? undefined
    : name
}

/** What the text calls the activity, or else its first phrase that isn't a price, length or time. */
export function readName(text: string, numbers: Span[]): string | undefined {
  const masked = blankOut(text, numbers, GAP)
  const { name, quoted } = titled.exec(masked)?.groups ?? {}
  const given =
    quoted ?? name?.split(/['’](?!\p{L})| [-–—] | (?:that|which|lasting|on|at|every|for $)/u)[0]
  const opening = masked
    .split(CLAUSE_END)
    .flatMap((clause) => clause.split(': '))
    .slice(0, 6)
  const found = given?.replaceAll(GAP, '').trim() || opening.map(nameIn).find(Boolean)
  return found && found.length <= LONGEST_NAME ? capitalised(found) : undefined
}

const filler = pattern`\b(?:it|its|s|is|an?|the|and|for|of|at|each|per|pp|person|head|class(?:es)?|sessions?|lasts?|lasting|long|about|costs?|price[ds]?|duration|length|name|called|new|just|only)\b`

/** The text without the clauses that say no more than the other fields do. */
export function readDescription(
  text: string,
  name: string | undefined,
  used: Span[],
): string | undefined {
  const masked = blankOut(text, used, ' ')
  const kept = [...text.matchAll(/(?:[^.,;!?\n]|[.,](?=\S))+[.,;!?\n ]*/g)].filter(
    ({ 0: clause, index }) => {
      const rest = masked
        .slice(index, index + clause.length)
        .toLowerCase()
        .replace(name?.toLowerCase() ?? '', '')
      return /[\p{L}\d]/u.test(rest.replace(new RegExp(filler, 'gi'), ''))
    },
  )
  return (
    capitalised(
      kept
        .map(([clause]) => clause)
        .join('')
        .trim()
        .replace(/[,;]$/, '.'),
    ) || undefined
  )
}
