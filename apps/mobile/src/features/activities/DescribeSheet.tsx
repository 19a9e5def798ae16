import { limits, routes, type ActivityDraft } from '@business-day/shared'
import { useWrite } from '@/api/hooks'
import { TextField } from '@/components/form/fields'
import { FormSheet } from '@/components/form/FormSheet'
import { useSchemaForm } from '@/components/form/useSchemaForm'

interface Props {
  onDraft: (draft: ActivityDraft) => void
  onClose: () => void
}

export function DescribeSheet({ onDraft, onClose }: Props) {
  const form = useSchemaForm(routes.draftActivity.body, { text: '' })
  const draft = useWrite(routes.draftActivity)
  return (
    <FormSheet
      title="Describe it"
      form={form}
      submitLabel="Make a draft"
      onClose={onClose}
      onSubmit={(body) => draft.mutateAsync({ body }).then(onDraft)}
    >
      <TextField
        name="text"
        label="In your own words"
        hint="Say what it is, how long it lasts and what it costs."
        placeholder="Hot yoga for beginners, an hour and a half, 12.50 each. Bring a towel."
        maxLength={limits.draftChars}
        multiline
        autoFocus
      />
    </FormSheet>
  )
}
