import { fold } from '@business-day/shared'
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js'

/** E.164, or nothing if it can't be a phone number. Local numbers are read for `country`. */
export function readPhone(typed: string, country: string | null): string | undefined {
  const phone = parsePhoneNumberFromString(
    typed,
    country && isSupportedCountry(country) ? country : undefined,
  )
  return phone?.isPossible() ? phone.number : undefined
}

export const searchTextOf = (customer: {
  name: string
  email?: string | null
  phone?: string | null
}) => fold([customer.name, customer.email, customer.phone].filter(Boolean).join(' '))
