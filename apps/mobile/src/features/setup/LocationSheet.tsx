import { locationChanges, routes, type Location } from '@business-day/shared'
import { useWrite } from '@/api/hooks'
import { TextField } from '@/components/form/fields'
import { FormSheet } from '@/components/form/FormSheet'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { InUseField } from './InUseField'

const locationForm = locationChanges.required()

export function LocationSheet({ location, onClose }: { location?: Location; onClose: () => void }) {
  const form = useSchemaForm(locationForm, location ?? { name: '', active: true })
  const create = useWrite(routes.createLocation)
  const update = useWrite(routes.updateLocation)
  return (
    <FormSheet
      title={location ? 'Edit location' : 'New location'}
      form={form}
      onClose={onClose}
      onSubmit={(body) =>
        location
          ? update.mutateAsync({ params: { id: location.id }, body })
          : create.mutateAsync({ body })
      }
    >
      <TextField name="name" label="Name" autoCapitalize="words" autoFocus={!location} />
      {location && <InUseField />}
    </FormSheet>
  )
}
