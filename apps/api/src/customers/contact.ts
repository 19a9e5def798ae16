import { fold, searchWords } from '@business-day/shared'
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js'

function parsePhone(typed: string, country: string | null) {
  const phone = parsePhoneNumberFromString(
    typed,
    country && isSupportedCountry(country) ? country : undefined,
  )
  return phone?.isPossible() ? phone : undefined
}

/** E.164, or nothing if it can't be a phone number. Local numbers are read for `country`. */
export const readPhone = (typed: string, country: string | null): string | undefined =>
  parsePhone(typed, country)?.number

/** A name as it is compared: no case, accents or spare spaces. */
export const nameKey = (name: string) => searchWords(name).join(' ')

export const searchTextOf = (customer: {
  name: string
  email?: string | null
  phone?: string | null
}) => fold([nameKey(customer.name), customer.email, customer.phone].filter(Boolean).join(' '))

const PHONE_LIKE = /(?<!\S)[+(]{0,2}\d[\d\s()./‑–-]{2,}[\d)](?!\S)/g

/** The part of a typed number, whole or not, that its E.164 form holds too. */
function phoneDigits(typed: string, country: string | null): string {
  const whole = parsePhone(typed, country)
  if (typed.includes('+')) return whole?.number ?? `+${typed.replace(/\(0\)|\D/g, '')}`
  return (whole?.nationalNumber ?? typed.replace(/\D/g, '')).replace(/^00?/, '')
}

/** What a customer's search text must all contain to match a query. */
export const queryWords = (query: string, country: string | null) =>
  searchWords(fold(query).replace(PHONE_LIKE, (typed) => phoneDigits(typed, country)))
