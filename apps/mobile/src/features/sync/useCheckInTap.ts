import * as Haptics from 'expo-haptics'
import { showSnack } from '@/components/Snackbar'
import { useDoor, type DoorResult } from '@/offline'

const { Success, Error: Failure } = Haptics.NotificationFeedbackType

/** Lets the hand know the result. A device that can't buzz is no reason to fail. */
export const buzz = ({ ok }: DoorResult) =>
  void Haptics.notificationAsync(ok ? Success : Failure).catch(() => {})

/** Takes a check-in back, and says so. */
export function useUndoTap() {
  const { undo } = useDoor()
  return async (sessionId: string, bookingId: string): Promise<DoorResult> => {
    const result = await undo(sessionId, bookingId)
    showSnack(result.message)
    return result
  }
}

/** Checks a person in with a buzz, and a snackbar that offers Undo or gives the reason why not. */
export function useCheckInTap() {
  const { checkIn } = useDoor()
  const undo = useUndoTap()
  return async (sessionId: string, bookingId: string): Promise<DoorResult> => {
    const result = await checkIn(sessionId, bookingId)
    buzz(result)
    if (result.ok)
      showSnack(`${result.title} is in`, {
        label: 'Undo',
        onPress: () => void undo(sessionId, bookingId),
      })
    else showSnack(result.message)
    return result
  }
}
