import { getAllCountries, getAllTimezones, getCountry, getTimezone } from 'countries-and-timezones'
import { IANAZone } from 'luxon'
import { invalid } from '../core/errors'

const zoneNames = new Map(
  Object.keys(getAllTimezones({ deprecated: true })).map((name) => [name.toLowerCase(), name]),
)

const countryOf = (timeZone: string) => getTimezone(timeZone)?.countries[0] ?? null

/** Checks a zone and a country. The country, used to read phone numbers, defaults from the zone. */
export function regionOf(input: { timeZone: string; country?: string }) {
  const timeZone = zoneNames.get(input.timeZone.toLowerCase())
  if (!timeZone || !IANAZone.isValidZone(timeZone))
    throw invalid('timeZone', 'Choose a time zone such as Europe/London.')
  if (input.country && !getCountry(input.country))
    throw invalid('country', 'Choose a country such as GB.')
  return { timeZone, country: input.country || countryOf(timeZone) }
}

/** Aliases are listed too: people look for Amsterdam, not for the Brussels that it now links to. */
export const regions = () => ({
  timeZones: [...zoneNames.values()]
    .filter(
      (name) =>
        name === 'UTC' ||
        /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//.test(name),
    )
    .map((name) => ({ name, country: countryOf(name) })),
  countries: Object.values(getAllCountries()).map(({ id, name }) => ({ code: id, name })),
})
