import { create } from 'zustand'

/** `online` means that our server answered the last call. */
export const useConnection = create(() => ({ online: true, clockOffsetMs: 0 }))

export function noteAnswer(serverTime: number): void {
  useConnection.setState({
    online: true,
    ...(serverTime && { clockOffsetMs: serverTime - Date.now() }),
  })
}

export const noteUnreachable = () => useConnection.setState({ online: false })

/** The phone's clock, corrected to the server's. */
export const serverNow = () => Date.now() + useConnection.getState().clockOffsetMs
