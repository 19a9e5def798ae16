import { confirm } from '@/platform/dialogs'

export const confirmDiscard = () =>
  confirm({
    title: 'Discard changes?',
    message: 'What you typed hasn’t been saved.',
    yes: 'Discard',
    no: 'Keep editing',
    destructive: true,
  })
