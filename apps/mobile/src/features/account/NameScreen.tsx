import { routes } from '@business-day/shared'
import { useAccount } from '@/api/account'
import { refreshMe } from '@/api/client'
import { useWrite } from '@/api/hooks'
import { TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { goBack } from '@/components/Header'

/** Asked once after the first sign-in, and opened again from Account. */
export function NameScreen() {
  const displayName = useAccount(({ me }) => me?.user.displayName ?? '')
  const form = useSchemaForm(routes.updateMe.body, { displayName })
  const rename = useWrite(routes.updateMe)
  const renaming = displayName !== ''
  return (
    <FormScreen
      title="Your name"
      back={renaming}
      askBeforeLeaving={renaming}
      form={form}
      submitLabel={renaming ? 'Save' : 'Continue'}
      onSubmit={async (body) => {
        await rename.mutateAsync({ body })
        await refreshMe()
        if (renaming) goBack()
      }}
    >
      {(submit) => (
        <TextField
          name="displayName"
          label="Name"
          hint="Colleagues see this on the timetable."
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={submit}
        />
      )}
    </FormScreen>
  )
}
