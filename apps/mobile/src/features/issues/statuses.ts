import type { IssueStatus } from '@business-day/shared'
import type { IconName } from '@/components/Icon'
import type { Tone } from '@/theme'

export const statuses: Record<IssueStatus, { label: string; tone: Tone; icon: IconName }> = {
  open: { label: 'Open', tone: 'warning', icon: 'alert-circle-outline' },
  inProgress: { label: 'In progress', tone: 'quiet', icon: 'construct-outline' },
  done: { label: 'Done', tone: 'good', icon: 'checkmark' },
}
