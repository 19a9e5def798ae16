import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { correctOffset } from './clockOffset'

const OFFSET_KEY = 'clock-offset'

/** `online` means that our server answered the last call. `answers` counts its answers. */
export const useConnection = create(() => ({ online: true, clockOffsetMs: 0, answers: 0 }))

/** The offset is kept on the phone, so that a cold start with no signal has the right time. */
export async function loadConnection(): Promise<void> {
  const saved = await AsyncStorage.getItem(OFFSET_KEY).catch(() => null)
  useConnection.setState({ online: true, clockOffsetMs: Number(saved) || 0 })
}

export function noteAnswer(serverTime: number, tookMs: number): void {
  const { clockOffsetMs: known, answers } = useConnection.getState()
  const clockOffsetMs = correctOffset(known, { serverTime, tookMs, receivedAt: Date.now() })
  useConnection.setState({ online: true, clockOffsetMs, answers: answers + 1 })
  if (clockOffsetMs !== known) AsyncStorage.setItem(OFFSET_KEY, `${clockOffsetMs}`).catch(() => {})
}

export const noteUnreachable = () => useConnection.setState({ online: false })

/** The phone's clock, corrected to the server's. */
export const serverNow = () => Date.now() + useConnection.getState().clockOffsetMs
