import { useEngine } from './phoneEngine'
import { useBusinessId } from './reads'

/** Checking in at the open business. None of these rejects: a failure is a red result. */
export function useDoor() {
  const engine = useEngine()
  const businessId = useBusinessId()
  return {
    checkIn: (sessionId: string, bookingId: string) =>
      engine.checkIn({ businessId, sessionId, bookingId }),
    undo: (sessionId: string, bookingId: string) =>
      engine.undo({ businessId, sessionId, bookingId }),
    /** Without `sessionId`, it checks the person in to whichever session the code is for. */
    scan: (text: string, sessionId?: string) => engine.scan(text, { businessId, sessionId }),
  }
}
