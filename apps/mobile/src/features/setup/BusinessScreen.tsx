import { businessInput, routes } from '@business-day/shared'
import { router } from 'expo-router'
import type { z } from 'zod'
import { useMembership } from '@/api/account'
import { refreshMe } from '@/api/client'
import { useWrite } from '@/api/hooks'
import type { RequestError } from '@/api/RequestError'
import { ListCard } from '@/components/Card'
import { TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { goBack } from '@/components/Header'
import { ListRow } from '@/components/ListRow'
import { showSnack } from '@/components/Snackbar'
import { RegionFields } from '@/features/account/RegionFields'
import { confirm } from '@/platform/dialogs'

export function BusinessScreen() {
  const { business, may } = useMembership()
  const { name, timeZone, currency, country } = business
  const form = useSchemaForm(businessInput, { name, timeZone, currency, country: country ?? '' })
  const update = useWrite(routes.updateBusiness)

  async function save(body: z.output<typeof businessInput>) {
    const saved = await update.mutateAsync({ body }).catch(async (error: RequestError) => {
      if (error.code !== 'needsConfirming') throw error
      const agreed = await confirm({
        title: 'Make this change?',
        message: error.message,
        yes: 'Change',
      })
      return agreed && update.mutateAsync({ body: { ...body, confirm: true } })
    })
    if (!saved) return
    await refreshMe()
    showSnack('Business details are saved')
    goBack()
  }

  return (
    <FormScreen title="Business details" form={form} onSubmit={save}>
      <TextField name="name" label="Business name" autoCapitalize="words" />
      <RegionFields withCountry />
      {may('ownBusiness') && (
        <ListCard>
          <ListRow
            danger
            icon="trash-outline"
            title="Delete this business"
            onPress={() => router.push('/setup/delete')}
          />
        </ListCard>
      )}
    </FormScreen>
  )
}
