import { Button } from '../Button'
import { Failure } from '../Failure'
import type { Submission } from './useSubmit'

/** A form's main button, under the reason that its last try failed. */
export function SubmitButton({ of, label }: { of: Submission; label: string }) {
  const { submit, failure, isSubmitting } = of
  return (
    <>
      <Failure error={failure} />
      <Button
        label={failure?.refused === false ? 'Retry' : label}
        busy={isSubmitting}
        onPress={submit}
      />
    </>
  )
}
