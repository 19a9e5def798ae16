import {
  formTemplateChanges,
  formTemplateInput,
  routes,
  type FormTemplate,
} from '@business-day/shared'
import { useRead, useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Failure } from '@/components/Failure'
import { TextField, ToggleField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { goBack } from '@/components/Header'
import { Notice } from '@/components/Notice'
import { Sheet } from '@/components/Sheet'
import { showSnack } from '@/components/Snackbar'
import { EditListed } from '@/features/setup/EditListed'
import { FormText } from './FormText'

const schema = formTemplateInput.extend({ active: formTemplateChanges.shape.active })

function TemplateForm({ template }: { template?: FormTemplate }) {
  const create = useWrite(routes.createFormTemplate)
  const update = useWrite(routes.updateFormTemplate)
  const preview = useWrite(routes.previewForm)
  const form = useSchemaForm(schema, template ?? { title: '', body: '', required: false })

  async function showPreview() {
    if (await form.trigger('body')) preview.mutate({ body: { body: form.getValues('body') } })
  }

  return (
    <FormScreen
      title={template ? 'Edit form' : 'New form'}
      form={form}
      onSubmit={async (body) => {
        const saved = await (template
          ? update.mutateAsync({ params: { id: template.id }, body })
          : create.mutateAsync({ body }))
        showSnack(`Saved ${saved.title}`)
        goBack()
      }}
    >
      {template && <Notice message="Signed copies keep the text as it was signed." />}
      <TextField name="title" label="Title" />
      <TextField
        name="body"
        label="Text"
        hint="Start a line with # for a heading or - for a list. Put ** around bold words."
        multiline
        numberOfLines={10}
      />
      <Failure error={preview.error} />
      <Button
        kind="outline"
        icon="eye-outline"
        label="Preview"
        busy={preview.isPending}
        onPress={showPreview}
      />
      <ToggleField
        name="required"
        label="Required"
        hint="Sent with a customer’s first booking. It never blocks check-in."
      />
      {template && <ToggleField name="active" label="In use" hint="Turn it off to archive it." />}
      {preview.data && (
        <Sheet title="Preview" onClose={preview.reset}>
          <FormText html={preview.data.html} />
        </Sheet>
      )}
    </FormScreen>
  )
}

export const NewFormScreen = () => <TemplateForm />

export function EditFormScreen() {
  return (
    <EditListed thing="form" read={useRead(routes.listFormTemplates, {})}>
      {(template) => <TemplateForm key={template.id} template={template} />}
    </EditListed>
  )
}
