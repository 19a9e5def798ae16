import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import type { ReactNode } from 'react'
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form'
import type { HeaderProps } from '../Header'
import { Screen } from '../Screen'
import { Stack } from '../Stack'
import { confirmDiscard } from './confirmDiscard'
import { SubmitButton } from './SubmitButton'
import { useSubmit } from './useSubmit'

interface Props<Input extends FieldValues, Output> extends HeaderProps {
  form: UseFormReturn<Input, unknown, Output>
  submitLabel?: string
  /** May navigate away once it has saved. If it throws, the form stays as typed and says why. */
  onSubmit: (values: Output) => Promise<unknown>
  /** Turn it off where nothing typed is worth a question. */
  askBeforeLeaving?: boolean
  /** Other buttons, under the main one. */
  footer?: ReactNode
  children: ReactNode | ((submit: () => void) => ReactNode)
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  submitLabel = 'Save',
  onSubmit,
  askBeforeLeaving = true,
  footer,
  children,
  ...header
}: Props<Input, Output>) {
  const submission = useSubmit(form, onSubmit)
  const { submit, isSubmitting, isDirty } = submission
  const navigation = useNavigation()
  usePreventRemove(askBeforeLeaving && isDirty && !isSubmitting, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action)
  })

  return (
    <FormProvider {...form}>
      <Screen
        {...header}
        footer={
          <Stack grow gap="sm">
            <SubmitButton of={submission} label={submitLabel} />
            {footer}
          </Stack>
        }
      >
        {typeof children === 'function' ? children(submit) : children}
      </Screen>
    </FormProvider>
  )
}
