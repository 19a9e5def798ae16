import { currencies, routes } from '@business-day/shared'
import { useRead } from '@/api/hooks'
import { SelectField } from '@/components/form/fields'
import { Loaded } from '@/components/States'

const currencyOptions = currencies.map(({ code, currency }) => ({
  value: code,
  label: `${currency} (${code})`,
}))

/** Pickers for a form's `timeZone` and `currency`, and if asked for, its `country`. */
export function RegionFields({ withCountry = false }) {
  return (
    <Loaded read={useRead(routes.regions, {})}>
      {({ timeZones, countries }) => {
        const countryNames = new Map(countries.map(({ code, name }) => [code, name]))
        const zones = timeZones.map(({ name, country }) => ({
          value: name,
          label: name.replaceAll('_', ' ').split('/').reverse().join(', '),
          detail: countryNames.get(country ?? ''),
        }))
        return (
          <>
            <SelectField
              name="timeZone"
              label="Time zone"
              hint="Your day and timetable follow it."
              options={zones}
            />
            <SelectField name="currency" label="Currency" options={currencyOptions} />
            {withCountry && (
              <SelectField
                name="country"
                label="Country"
                hint="Phone numbers without a + are read for it."
                options={countries.map(({ code, name }) => ({ value: code, label: name }))}
              />
            )}
          </>
        )
      }}
    </Loaded>
  )
}
