import type { SessionSummary, StaffMember } from '@business-day/shared'
import { Chip } from '@/components/Chips'
import { NumberField, SelectField, useField } from '@/components/form/fields'
import { DateField, TimeField } from '@/components/form/whenFields'
import { Labelled } from '@/components/Input'
import { Stack } from '@/components/Stack'
import { spacing } from '@/theme'
import { optionsOf, type Choices } from './useChoices'

interface Props {
  choices: Choices
  date: string
  editing?: SessionSummary
  onActivityChosen?: (activityId: string) => void
}

export function SessionFields({ choices, date, editing, onActivityChosen }: Props) {
  return (
    <>
      <SelectField
        name="activityId"
        label="Activity"
        options={optionsOf(choices.activities, editing?.activityId)}
        onChosen={onActivityChosen}
      />
      <DateField name="date" label="Date" opensAt={date} />
      <TimeField name="time" label="Start time" />
      <NumberField name="durationMin" label="Duration (minutes)" />
      <SelectField
        name="locationId"
        label="Location"
        options={optionsOf(choices.locations, editing?.locationId)}
      />
      <NumberField name="capacity" label="Capacity" />
      <NumberField
        name="minimum"
        label="Minimum"
        hint="Optional. With fewer booked, it is flagged as short."
      />
      <StaffField staff={choices.staff} />
    </>
  )
}

function StaffField({ staff }: { staff: StaffMember[] }) {
  const { value = [], onChange, error } = useField<string[]>('staffIds')
  return (
    <Labelled label="Staff" error={error}>
      <Stack row wrap gap="none" role="group" aria-label="Staff" style={{ columnGap: spacing.sm }}>
        {staff.map(({ userId, name }) => (
          <Chip
            key={userId}
            label={name}
            selected={value.includes(userId)}
            onPress={() =>
              onChange(
                value.includes(userId) ? value.filter((id) => id !== userId) : [...value, userId],
              )
            }
          />
        ))}
      </Stack>
    </Labelled>
  )
}
