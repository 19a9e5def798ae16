import type { Client } from '@business-day/shared'

export interface Storage {
  getAllKeys(): Promise<readonly string[]>
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

/** Everything the engine takes from outside, so that tests can run several phones in one process. */
export interface Surroundings {
  userId: string
  storage: Storage
  client: Client
  /** This user's token, or nothing while they are not signed in. */
  token(): string | undefined
  businessIds(): string[]
  online(): boolean
  /** The server's time, as well as the phone knows it. */
  now(): number
  newId(): string
  random(): number
  /** Runs `task` after `ms`, unless the function it gives is called first. */
  after(ms: number, task: () => void): () => void
  /** What is on screen is out of date. */
  refreshScreens(): Promise<unknown>
}
