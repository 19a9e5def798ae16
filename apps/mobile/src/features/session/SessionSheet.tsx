import type { ShownSession } from '@/offline'
import { SessionMenu } from './SessionMenu'

export type SheetName = 'add' | 'waiting' | 'menu' | 'staff' | { bookingId: string }

interface Props {
  name: SheetName
  session: ShownSession
  onClose: () => void
}

export function SessionSheet({ name, session, onClose }: Props) {
  if (name === 'menu' || name === 'staff')
    return <SessionMenu session={session} first={name} onClose={onClose} />
  return null
}
