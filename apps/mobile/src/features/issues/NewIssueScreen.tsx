import { issueInput, limits, routes } from '@business-day/shared'
import { router } from 'expo-router'
import { useWrite } from '@/api/hooks'
import { TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { filesOf, formPhotos, photoCall } from '@/features/pictures/formPhotos'
import { PhotosField } from '@/features/pictures/PhotosField'

const issueForm = issueInput.extend({ photos: formPhotos })

export function NewIssueScreen() {
  const form = useSchemaForm(issueForm, { title: '', note: '', photos: [] })
  const report = useWrite(routes.reportIssue, photoCall)
  return (
    <FormScreen
      title="New issue"
      form={form}
      submitLabel="Report"
      onSubmit={async ({ photos, ...body }) => {
        const { id } = await report.mutateAsync({ body, files: filesOf(photos) })
        router.replace(`/issues/${id}`)
      }}
    >
      <TextField name="title" label="Title" placeholder="What is wrong?" />
      <TextField name="note" label="Note" multiline />
      <PhotosField
        name="photos"
        label="Photos"
        most={limits.issuePhotos}
        hint={`Up to ${limits.issuePhotos}. Only your colleagues see them.`}
      />
    </FormScreen>
  )
}
