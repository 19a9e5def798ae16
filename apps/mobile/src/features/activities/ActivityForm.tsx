import type { Activity } from '@business-day/shared'
import { useMembership } from '@/api/account'
import { ListCard } from '@/components/Card'
import { MoneyField, NumberField, TextField, ToggleField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { goBack } from '@/components/Header'
import { showSnack } from '@/components/Snackbar'
import { savedPhotos } from '@/features/pictures/formPhotos'
import { PhotosField } from '@/features/pictures/PhotosField'
import { activityForm, useSaveActivity } from './useSaveActivity'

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
  return (
    <FormScreen
      title={activity ? 'Edit activity' : 'New activity'}
      form={form}
      onSubmit={async (values) => {
        await save(values)
        showSnack(`${values.name} is saved`)
        goBack()
      }}
    >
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
      {activity && (
        <ListCard>
          <ToggleField
            name="active"
            label="In use"
            hint="Turn it off to archive it. Sessions already on the schedule stay."
          />
        </ListCard>
      )}
    </FormScreen>
  )
}
