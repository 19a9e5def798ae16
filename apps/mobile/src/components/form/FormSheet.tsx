import type { ReactNode } from 'react'
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form'
import { Sheet } from '../Sheet'
import { confirmDiscard } from './confirmDiscard'
import { SubmitButton } from './SubmitButton'
import { useSubmit } from './useSubmit'

interface Props<Input extends FieldValues, Output> {
  title: string
  form: UseFormReturn<Input, unknown, Output>
  submitLabel?: string
  /** The sheet closes once this succeeds. If it throws, the form stays as typed and says why. */
  onSubmit: (values: Output) => Promise<unknown>
  onClose: () => void
  /** Other buttons, under the main one. */
  footer?: ReactNode
  children: ReactNode
}

/** A form too short to need a screen. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  submitLabel = 'Save',
  onSubmit,
  onClose,
  footer,
  children,
}: Props<Input, Output>) {
  const submission = useSubmit(form, (values) => onSubmit(values).then(onClose))
  async function close() {
    if (!submission.isDirty || (await confirmDiscard())) onClose()
  }
  return (
    <Sheet title={title} onClose={close}>
      <FormProvider {...form}>{children}</FormProvider>
      <SubmitButton of={submission} label={submitLabel} />
      {footer}
    </Sheet>
  )
}
