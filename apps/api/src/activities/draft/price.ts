import { limits } from '@business-day/shared'
import { amountReaders } from './amounts'
import {
  agreed,
  beside,
  findMentions,
  LETTERS,
  pattern,
  type Mention,
  type Reader,
} from './mentions'
import { NUMBER_WORDS } from './numbers'

const COUNT = String.raw`(?:\d+|${NUMBER_WORDS})`
const EXTRAS = `(?:deposit|hire|rental|rent|parking|discount|voucher|prizes?|donations?|surcharge|fine|penalty|no[ -]shows?|cancell?\\w*|booking fee|joining fee|late fee|registration|membership|insurance|materials|mats?|towels?|gloves|shoes|lockers?|refreshments|tea|coffee|water|equipment|kit)`
const BUNDLES = `(?:month(?:ly)?|mo|pcm|term|year|annual|season|block|pack|bundle|pass|course|series|unlimited)`
const OFFERS = `(?:first|1st|trial|taster|intro(?:ductory)?|early[ -]bird)`
const GROUPS = `(?:(?<!non[ -]?)members?|concessions?|students?|seniors?|kids?|child(?:ren)?|siblings?|juniors?|under[ -]?\\d+s?|oaps?|unwaged|nhs|spectators?|carers?|parents?)`
const IS = `(?:'s|:| -| is| are| go| costs?| at| for| of| just| only| available| fee| an?)* ?$`

/** Extras, bundles, offers, old prices and ranges: amounts that aren't what one place costs. */
const isAboutSomethingElse = beside(
  pattern`\b(?:${EXTRAS}|${OFFERS} (?:one|class|session|lesson|visit|time|week|go|offer|price)|early[ -]bird|monthly|(?:block|pack|bundle|course)(?: of ${COUNT})?(?: [${LETTERS}]+es| [${LETTERS}]+ns)?(?<=(?:block|pack|bundle|\d|s))|pass|${COUNT} (?:classes|sessions|lessons|weeks|visits))${IS}
    |(?:^|\bor |\bbuy |\bbook )${COUNT} for $|\bweeks? course${IS}
    |\b(?:was|save|saves|worth|win|from|start\w* at|as (?:little|low) as|at least|minimum|between|up to|under|over|plus|extra|additional|add|lose|lift\w*|weigh\w*|instead of|not|used to be|suggested)(?: an?| of| to| just| only)* $|\+ ?$|(?:^| )[-−]$`,
  pattern`^ ?(?:(?:a|an|per|each|for|for a|for the|for your|on|to|/) ?)?(?:(?:whole|full|refundable|half) )?(?:${EXTRAS}|${BUNDLES}|${OFFERS}|off|extra|more|less|upwards|and up|minimum|kettlebells?|dumbbells?|weights?)\b(?! (?:\w+ ){0,3}(?:included|provided|free)\b)
    |^ (?:for|per) (?:an? |the |all )?${COUNT}(?![ -]?(?:[\d.,½]|min|h\b|h\d|hr|hour|and a|m\b|years?|to \d))\b|^ ?(?:[-–]|to) ?[£$€]?\d+(?![\d.:]| ?(?:min|h|m\b|[ap]m|people|places|spots))|^\+(?! ?\S*\d)`,
)

/** Where there are several prices, these give way to the standard one. */
const isReduced = beside(
  pattern`\b${GROUPS}(?: pay| price| rate)?${IS}`,
  pattern`^ (?:for |per |if you're a |to )?${GROUPS}\b`,
)

const STANDARD =
  '(?:drop[ -]?ins?|non[ -]?members?|adults?|single|standard|full price|pay as you go|payg|now|otherwise)'
const isStandard = beside(
  pattern`\b${STANDARD}(?: class| price| rate| pay)?${IS}`,
  pattern`^ (?:for |per |to |a )?${STANDARD}\b`,
)

const free: Reader = {
  pattern: pattern`(?<![${LETTERS}-])(?:free of charge|free|no charge|no cost|no fee|costs nothing|complimentary)(?![${LETTERS}-])`,
  read(_, { before, after }) {
    const followsItsSubject =
      /(^|\b(it['’]?s|is|are|and|completely|totally|absolutely|always|for|entry|admission|price|cost|class|session)|[:–—-]) ?$/i.test(
        before,
      )
    const standsAlone =
      /^( ?[-–—].*| (to (attend|join|all|everyone|come)|for (all|everyone|anyone)|entry|admission|but|and|class|session|event)\b.*)?$/i.test(
        after,
      )
    return followsItsSubject && standsAlone ? 0 : undefined
  },
}

/** "Free community run", but not "Free weights". */
const freeInTitle: Reader = {
  pattern: pattern`(?<=^(?:(?:.{0,30} )?(?:a|our) )?)free(?= )(?! (?:weights?|div\w+|running|play|flow|style|form|climb\w*|swim|skat\w+|sparring|range|spirit|your|the|for|to|if|with|when|movement|dance|${EXTRAS}|first|trial)\b)`,
  read: () => 0,
}

const perHour = pattern`^ ?(?:an |per |/ ?|p/?)(?<half>half[ -](?:an )?)?(?:hour|hr|h)\b`

export interface Price extends Mention {
  /** Set where it is a rate, as in "£40 an hour". */
  perMinutes?: number
}

function withRate(mention: Mention): Price {
  const rate = perHour.exec(mention.after)
  if (!rate || /^ (and a|long)/i.test(mention.after.slice(rate[0].length))) return mention
  return { ...mention, to: mention.to + rate[0].length, perMinutes: rate.groups?.half ? 30 : 60 }
}

/** A wrong price does more harm than none, so any doubt leaves it unchosen. */
export function readPrice(text: string, currency: string): { mentions: Price[]; chosen?: Price } {
  const amounts = findMentions(text, amountReaders(currency))
  const frees = findMentions(text, [free, freeInTitle])
  const mentions = [...amounts.map(withRate), ...frees]

  // The top of a range goes with its bottom.
  const isRangeTop = (at: number) =>
    /^ ?([-–]|to) ?$/.test(text.slice(amounts[at - 1]?.to ?? 0, amounts[at]?.from)) ||
    /(^|[^\p{L}\d:.])\d+([-–]| to )$/u.test(amounts[at]?.before ?? '')
  const charged = amounts
    .filter((amount, at) => !isAboutSomethingElse(amount) && !isRangeTop(at))
    .map(withRate)
  const unreduced = charged.filter((price) => !isReduced(price))
  const freeForAll = frees.filter(
    (mention) => !isAboutSomethingElse(mention) && !isReduced(mention),
  )
  const candidates = [...unreduced, ...freeForAll]
  const chosen: Price | undefined = agreed(
    candidates,
    candidates.filter(isStandard),
    mentions.length === 1 ? charged : [],
  )
  return { mentions, chosen: chosen && chosen.value <= limits.priceMinor ? chosen : undefined }
}
