import { businessInput, routes } from '@business-day/shared'
import { getCalendars, getLocales } from 'expo-localization'
import { refreshMe } from '@/api/client'
import { useWrite } from '@/api/hooks'
import { TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { RegionFields } from './RegionFields'
import { useEnterBusiness } from './useEnterBusiness'

export function CreateBusinessScreen() {
  const form = useSchemaForm(businessInput, {
    name: '',
    timeZone: getCalendars()[0]?.timeZone ?? '',
    currency: getLocales()[0]?.currencyCode ?? '',
  })
  const create = useWrite(routes.createBusiness)
  const { enter, entering } = useEnterBusiness()
  return (
    <FormScreen
      title="Create a business"
      form={form}
      submitLabel="Create"
      askBeforeLeaving={!entering}
      onSubmit={async (body) => {
        // If only the refresh failed, Retry must not make a second business.
        const { id } = create.data ?? (await create.mutateAsync({ body }))
        await refreshMe()
        await enter(id)
      }}
    >
      <TextField name="name" label="Business name" autoCapitalize="words" />
      <RegionFields />
    </FormScreen>
  )
}
