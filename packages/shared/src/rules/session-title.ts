import type { SessionSummary } from '../contract'
import { formatDayAndClock } from './time'

/** `Vinyasa Flow, Wed 6 Jan, 18:00` */
export const sessionTitle = (session: Pick<SessionSummary, 'activityName' | 'start'>) =>
  `${session.activityName}, ${formatDayAndClock(session.start)}`
