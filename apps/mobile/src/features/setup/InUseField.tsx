import { ListCard } from '@/components/Card'
import { ToggleField } from '@/components/form/fields'

export function InUseField() {
  return (
    <ListCard>
      <ToggleField
        name="active"
        label="In use"
        hint="Turn it off to archive it. Sessions already on the schedule stay."
      />
    </ListCard>
  )
}
