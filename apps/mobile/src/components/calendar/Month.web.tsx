import { deferred } from '../deferred'

export const Month = deferred(async () => (await import('./MonthGrid')).MonthGrid)
