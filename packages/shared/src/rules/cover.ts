const reasons = {
  ownSession: 'You’re already on this session.',
  timeOff: 'You’re on time off then.',
  teaching: 'You’re teaching then.',
}

export type CoverConflicts = Record<keyof typeof reasons, boolean>

/** Why a member of staff can't take a session over, or nothing if they can. */
export function whyIneligible(conflicts: CoverConflicts): string | undefined {
  if (conflicts.ownSession) return reasons.ownSession
  if (conflicts.timeOff) return reasons.timeOff
  if (conflicts.teaching) return reasons.teaching
  return undefined
}
