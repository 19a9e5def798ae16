import { activityDraft, type Activity, type ActivityDraft } from '@business-day/shared'
import { useState } from 'react'
import { useMembership } from '@/api/account'
import { Button } from '@/components/Button'
import { MoneyField, NumberField, TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { goBack } from '@/components/Header'
import { Notice } from '@/components/Notice'
import { showSnack } from '@/components/Snackbar'
import { savedPhotos } from '@/features/pictures/formPhotos'
import { PhotosField } from '@/features/pictures/PhotosField'
import { InUseField } from '@/features/setup/InUseField'
import { DescribeSheet } from './DescribeSheet'
import { activityForm, useSaveActivity } from './useSaveActivity'

const needed = [
  ['name', 'name'],
  ['durationMin', 'duration'],
  ['priceMinor', 'price'],
] as const

function adviceOn(draft: ActivityDraft): string {
  const unread = needed.filter(([field]) => draft[field] === undefined).map(([, word]) => word)
  const gaps = unread.length > 0 ? ` Your words didn’t settle the ${unread.join(' or ')}.` : ''
  return `This is a draft. Check it: nothing is saved until you tap Save.${gaps}`
}

export function ActivityForm({ activity }: { activity?: Activity }) {
  const { currency } = useMembership().business
  const form = useSchemaForm(activityForm, {
    name: '',
    description: '',
    active: true,
    ...activity,
    picture: savedPhotos(activity?.pictureUrl),
  })
  const save = useSaveActivity(activity)
  const [describing, setDescribing] = useState(false)
  const [draft, setDraft] = useState<ActivityDraft>()

  function fill(next: ActivityDraft) {
    // What an earlier draft filled in goes, and what the user typed stays.
    for (const field of activityDraft.keyof().options) {
      if (next[field] !== undefined) form.setValue(field, next[field], { shouldDirty: true })
      else if (draft && form.getValues(field) === draft[field]) form.resetField(field)
    }
    form.clearErrors()
    setDraft(next)
  }

  function discard() {
    form.reset()
    setDraft(undefined)
  }

  return (
    <FormScreen
      title={activity ? 'Edit activity' : 'New activity'}
      form={form}
      footer={draft && <Button kind="plain" label="Cancel" onPress={discard} />}
      onSubmit={async (values) => {
        await save(values)
        showSnack(`${values.name} is saved`)
        goBack()
      }}
    >
      {draft && <Notice icon="create-outline" message={adviceOn(draft)} />}
      {!activity && (
        <Button
          kind="outline"
          icon="chatbubble-ellipses-outline"
          label="Describe it"
          onPress={() => setDescribing(true)}
        />
      )}
      <TextField name="name" label="Name" autoCapitalize="words" />
      <NumberField name="durationMin" label="Duration (minutes)" />
      <MoneyField
        name="priceMinor"
        label="Price"
        hint="Enter 0 if it is free."
        currency={currency}
      />
      <TextField name="description" label="Description" multiline />
      <PhotosField name="picture" label="Picture" hint="Customers see it on your booking page." />
      {activity && <InUseField />}
      {describing && <DescribeSheet onDraft={fill} onClose={() => setDescribing(false)} />}
    </FormScreen>
  )
}
