import type { FormRequest } from '@business-day/shared'
import { Pill } from '@/components/Pill'

export const FormPill = ({ status }: Pick<FormRequest, 'status'>) =>
  status === 'signed' ? (
    <Pill label="Signed" tone="good" icon="checkmark" />
  ) : (
    <Pill label="Unsigned" tone="warning" icon="time-outline" />
  )
