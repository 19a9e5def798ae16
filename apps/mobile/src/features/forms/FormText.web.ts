import { deferred } from '@/components/deferred'

export const FormText = deferred(async () => (await import('./FormHtml')).FormHtml)
