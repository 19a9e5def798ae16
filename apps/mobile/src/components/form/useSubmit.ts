import { useState } from 'react'
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form'

interface Failure extends Error {
  fields?: Record<string, string>
  refused?: boolean
}

/** Submits a form. The server's complaints go beside their fields, and any other failure is `failure`. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
) {
  const [failure, setFailure] = useState<Failure>()
  const { isSubmitting, isDirty } = useFormState({ control: form.control })

  function report(error: Failure) {
    const faults = Object.entries(error.fields ?? {}).filter(([name]) => name in form.getValues())
    for (const [name, message] of faults)
      form.setError(name as Path<Input>, { message }, { shouldFocus: true })
    if (faults.length === 0) setFailure(error)
  }

  // The router acts a moment after `onSubmit` asks it to, and must not find unsaved changes then.
  const markSaved = () => form.reset(form.getValues(), { keepValues: true })

  function submit() {
    if (isSubmitting) return
    setFailure(undefined)
    void form.handleSubmit((values) => onSubmit(values).then(markSaved, report))()
  }

  return { submit, failure, isSubmitting, isDirty }
}

export type Submission = ReturnType<typeof useSubmit>
