import { buildServer } from '../../../scripts/build-server'
import { newDataDir } from './server-process'

export async function setup() {
  // Vitest ends its workers with a signal, so they can't clear up after themselves.
  process.env.TEST_SCRATCH = newDataDir()
  await buildServer()
}
