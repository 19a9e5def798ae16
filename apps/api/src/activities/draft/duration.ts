import { limits } from '@business-day/shared'
import {
  agreed,
  beside,
  findMentions,
  LETTERS,
  pattern,
  WORD_END,
  WORD_START,
  type Mention,
  type Reader,
} from './mentions'
import { NUMBER_WORDS, numberOf, TWO_DIGIT_WORDS } from './numbers'

const START = String.raw`${WORD_START}(?<!\d[.,:/])`
const COUNT = String.raw`(?:\d{1,4}(?:[.,]\d{1,2})?|${NUMBER_WORDS})`
const HOURS = '(?:hours?|hrs?|h)'
const MINUTES = '(?:minutes?|mins?|mn)'
const FRACTION = '(?:half|quarter|three[ -]quarters?|[½¼¾]|1/2|1/4|3/4)'
const AND_FRACTION = `[ -]?(?:(?:and|&)[ -])?(?:a[ -])?${FRACTION}`
const SESSION = '(?:class|session|lesson|workshop|appointment|slot|tour)'

function minutesIn(fraction = ''): number {
  if (/three|¾|3\/4/i.test(fraction)) return 45
  if (/quarter|¼|1\/4/i.test(fraction)) return 15
  return fraction ? 30 : 0
}

const stated: Reader[] = [
  {
    // 45–60 minutes, one or two hours
    pattern: pattern`${START}(?!${FRACTION})(?<least>${COUNT})(?: ?[-–/] ?(?=\d)| to | or |(?<=between [\w.]+) and )(?<most>${COUNT})[ -]?(?:${HOURS}|${MINUTES})${WORD_END}`,
    read: ({ least = '', most = '' }, { before }) =>
      numberOf(least) < numberOf(most) && !/\b(level|ages?|stage|grade|under|over) ?$/i.test(before)
        ? NaN
        : undefined,
  },
  {
    // 1:30 hours, lasts 1:30
    pattern: pattern`${START}(?<hours>0?[0-6]):(?<minutes>[0-5]\d)(?<unit> ?${HOURS})?${WORD_END}(?! ?[ap]m)`,
    read: ({ hours, minutes, unit }, { before }) =>
      (unit && !/\bat $/i.test(before)) || /\b(lasts|duration|length):? $/i.test(before)
        ? Number(hours) * 60 + Number(minutes)
        : undefined,
  },
  {
    // half an hour, three quarters of an hour
    pattern: pattern`${START}(?<!(?:\d|and a|and|&)[ -])(?:a[ -])?(?<fraction>${FRACTION})(?:[ -]of)?(?:[ -]an?)?[ -]?${HOURS}${WORD_END}`,
    read: ({ fraction }) => minutesIn(fraction),
  },
  {
    // 2 hrs, 1½ hours, 1h15, an hour and a half, one hour forty-five
    pattern: pattern`${START}(?:(?<hours>${COUNT}|an?|a couple of)(?<early>${AND_FRACTION})?[ -]?(?<unit>${HOURS})|hour(?=[ -](?:long|and)))
      (?:(?<late>${AND_FRACTION})
      |(?:,? and |[ -])?(?<minutes>\d\d?|${NUMBER_WORDS})[ -]?(?:${MINUTES}|m)
      |(?<glued>[0-5]\d)
      |(?: and)? (?<bare>[1-5][05]|${TWO_DIGIT_WORDS})(?=$|[.,;](?!\d)|\n| (?:long|of|for|at|and|[-–]|${SESSION}) )
      )?${WORD_END}`,
    read({ hours = '1', unit, early, late, minutes, glued, bare }, { before }) {
      const count = /couple/i.test(hours) ? 2 : numberOf(hours)
      const isClockTime =
        unit?.length === 1 &&
        (count > 12 || (count > 6 && glued) || (/(\bat|à|days?) $/i.test(before) && count > 6))
      return isClockTime
        ? undefined
        : Math.round(count * 60) +
            minutesIn(early ?? late) +
            numberOf(minutes ?? glued ?? bare ?? '0')
    },
  },
  {
    pattern: pattern`${START}(?<minutes>${COUNT})(?:[ -]?${MINUTES}|['′’])${WORD_END}`,
    read: ({ minutes = '' }) => numberOf(minutes),
  },
  {
    pattern: pattern`(?<=\b(?:duration|length):? )(?<minutes>\d{2,3})(?=$|[.,;](?!\d)|\n)`,
    read: ({ minutes }) => Number(minutes),
  },
]

const minutesOrMetres: Reader = {
  pattern: pattern`${START}(?<minutes>\d{1,2}[05])m${WORD_END}`,
  read: ({ minutes }) => (Number(minutes) <= 180 ? Number(minutes) : undefined),
}
const measuresDistance =
  /\b(swim|pool|wall|climb|abseil|sprint|track|lane|range|div(e|ing)|deep|high|tall|zip|row)/i

const clock = (name: string) =>
  String.raw`(?<${name}>\d\d?(?:[:.h][0-5]\d|h)?|noon|midday) ?(?<${name}Half>[ap]m)?`

function minuteOfDay(time: string, half?: string): number {
  const [hours = 0, minutes = 0] = /\d/.test(time) ? time.split(/[:.h]/i).map(Number) : [12]
  return (half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : hours) * 60 + minutes
}

/** 6–7.30pm. Without am, pm or a colon it could be ages. */
const startAndEnd: Reader = {
  pattern: pattern`${START}${clock('start')} ?(?:[-–—]|to|till?|until) ?${clock('end')}${WORD_END}`,
  read({ start = '', startHalf, end = '', endHalf }, { before }) {
    if (!startHalf && !endHalf && !/[:h]|noon|midday/i.test(end)) return undefined
    if (/\b(open|opening|available|between|any ?time|slots|drop in|hours|book)\b/i.test(before))
      return NaN
    const length = minuteOfDay(end, endHalf) - minuteOfDay(start, startHalf)
    const known = startHalf && endHalf ? length : (length + 1440) % 720
    return known > 0 && known <= 8 * 60 ? known : NaN
  },
}

/** Notice periods, travel times and the parts of a session. */
const isAboutSomethingElse = beside(
  pattern`\b(?:arriv\w+|cancel\w*|within|every|first|last|final|includes?|including|incl|plus|extra|followed by|(?:ends?|ending|starts?|finish\w*) with)
    (?: (?:a|an|about|at least|up to|with))* $`,
  pattern`^['’]?s?['’]? (?:before\w*|early|earlier|notice|ahead|prior|in advance|late|after\w*|away|from (?:the|town)|(?:walk|drive) from|apart|between|rounds?|intervals?|holds?|sets?|rests?
    |(?:of )?(?:[${LETTERS}]+ )?(?:break|warm[ -]?up|cool[ -]?down|briefing|cancellation))\b`,
)

const isTheWhole = beside(
  pattern`\b(?:total|lasts|lasting|duration|length|runs for|takes):? (?:about |around )?$`,
  pattern`^[ -](?:long|in total|total|in all|altogether|${SESSION})\b`,
)

/** `text` has its prices blanked out, so that "£40 an hour" is not read as a length. */
export function readDuration(text: string): { mentions: Mention[]; chosen?: Mention } {
  const mentions = findMentions(text, [
    startAndEnd,
    ...stated,
    ...(measuresDistance.test(text) ? [] : [minutesOrMetres]),
  ])
  const timetabled = new Set(findMentions(text, [startAndEnd]).map(({ from }) => from))
  const relevant = mentions.filter((mention) => !isAboutSomethingElse(mention))
  const lengths = relevant.filter(({ from }) => !timetabled.has(from))
  const chosen = lengths.length > 0 ? agreed(lengths, lengths.filter(isTheWhole)) : agreed(relevant)
  const isUsable =
    chosen &&
    Number.isInteger(chosen.value) &&
    chosen.value >= 1 &&
    chosen.value <= limits.durationMin
  return { mentions, chosen: isUsable ? chosen : undefined }
}
