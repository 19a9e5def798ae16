import { routes, sessionInput, type SessionSummary } from '@business-day/shared'
import { useState } from 'react'
import { useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Input } from '@/components/Input'
import { Failure } from '@/components/Failure'
import { Stack } from '@/components/Stack'

export function CapacityEditor({
  session,
  onDone,
}: {
  session: SessionSummary
  onDone: () => void
}) {
  const save = useWrite(routes.updateSession)
  const [typed, setTyped] = useState(String(session.capacity))
  const { data: capacity, error } = sessionInput.shape.capacity.safeParse(Number(typed))
  const from = capacity ?? session.capacity
  const submit = () => {
    if (capacity)
      save.mutate({ params: { id: session.id }, body: { capacity } }, { onSuccess: onDone })
  }
  return (
    <>
      <Input
        label="Capacity"
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        hint={`${session.booked} booked so far.`}
        error={error?.issues[0]?.message}
      />
      <Stack row wrap gap="sm">
        <Button
          grow
          kind="outline"
          icon="remove"
          label="One fewer"
          disabled={from <= Math.max(1, session.booked)}
          onPress={() => setTyped(String(from - 1))}
        />
        <Button
          grow
          kind="outline"
          icon="add"
          label="One more"
          onPress={() => setTyped(String(from + 1))}
        />
      </Stack>
      <Failure error={save.error} />
      <Button label="Save" busy={save.isPending} disabled={!capacity} onPress={submit} />
    </>
  )
}
