import { routes } from '@business-day/shared'
import { FormProvider } from 'react-hook-form'
import { useWrite } from '@/api/hooks'
import { TextField } from '@/components/form/fields'
import { SubmitButton } from '@/components/form/SubmitButton'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { useSubmit } from '@/components/form/useSubmit'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { makePasskey } from '@/platform/passkeys'

const named = routes.addPasskey.body.pick({ name: true })

export function AddPasskeySheet({ onClose }: { onClose: () => void }) {
  const form = useSchemaForm(named, { name: 'My phone' })
  const options = useWrite(routes.newPasskeyOptions)
  const add = useWrite(routes.addPasskey)
  const submission = useSubmit(form, async ({ name }) => {
    const credential = await makePasskey(await options.mutateAsync({}))
    if (!credential) throw new Error('No passkey was made.')
    await add.mutateAsync({ body: { name, credential } })
    onClose()
  })
  return (
    <Sheet title="Add a passkey" onClose={onClose}>
      <FormProvider {...form}>
        <Text>
          Anyone who can unlock this device could sign in as you, so don’t add one on a shared
          phone.
        </Text>
        <TextField name="name" label="Name" selectTextOnFocus onSubmitEditing={submission.submit} />
        <SubmitButton of={submission} label="Continue" />
      </FormProvider>
    </Sheet>
  )
}
