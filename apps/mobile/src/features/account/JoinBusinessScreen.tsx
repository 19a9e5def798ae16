import { routes } from '@business-day/shared'
import { refreshMe } from '@/api/client'
import { useWrite } from '@/api/hooks'
import { TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { useEnterBusiness } from './useEnterBusiness'

export function JoinBusinessScreen() {
  const form = useSchemaForm(routes.acceptInvite.body, { code: '' })
  const accept = useWrite(routes.acceptInvite)
  const { enter } = useEnterBusiness()
  return (
    <FormScreen
      title="Join a business"
      form={form}
      submitLabel="Join"
      askBeforeLeaving={false}
      onSubmit={async (body) => {
        const { business } = accept.data ?? (await accept.mutateAsync({ body }))
        await refreshMe()
        await enter(business.id)
      }}
    >
      {(submit) => (
        <TextField
          name="code"
          label="Invite code"
          hint="An owner or manager makes one in Setup."
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      )}
    </FormScreen>
  )
}
