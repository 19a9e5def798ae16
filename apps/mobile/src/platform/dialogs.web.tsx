import { create } from 'zustand'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import type { Question } from './dialogs'

const useDialog = create<{ open?: Question & { resolve: (yes: boolean) => void } }>(() => ({}))

export const confirm = (question: Question) =>
  new Promise<boolean>((resolve) => {
    useDialog.getState().open?.resolve(false)
    useDialog.setState({ open: { ...question, resolve } })
  })

/** `Alert` does nothing in a browser, so the app draws its own. */
export function DialogHost() {
  const { open } = useDialog()
  if (!open) return null
  const answer = (yes: boolean) => {
    useDialog.setState({ open: undefined })
    open.resolve(yes)
  }
  return (
    <Sheet title={open.title} onClose={() => answer(false)}>
      <Text>{open.message}</Text>
      <Button
        label={open.yes}
        kind={open.destructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button label={open.no ?? 'Cancel'} kind="outline" onPress={() => answer(false)} />
    </Sheet>
  )
}
