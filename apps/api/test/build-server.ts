import { buildServer } from '../../../scripts/build-server'

export const setup = () => buildServer()
