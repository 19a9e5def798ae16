import { useState } from 'react'
import type { Person } from './PersonRow'

/** Keeps every row where it is, up to date, and puts newcomers last. */
function holdPlaces(
  shown: Person[],
  roster: Person[],
  belongs: (person: Person) => boolean,
): Person[] {
  const unplaced = new Map(roster.map((person) => [person.bookingId, person]))
  const held = shown.map((before) => {
    const current = unplaced.get(before.bookingId)
    unplaced.delete(before.bookingId)
    return current ?? { ...before, moved: true }
  })
  return [...held, ...[...unplaced.values()].filter(belongs)]
}

/**
 * The rows that `belongs` picks, which never move or vanish under a finger, whatever this phone or
 * another does to the roster. They are picked afresh only when `view` changes.
 */
export function useSteadyRows(
  roster: Person[],
  view: string,
  belongs: (person: Person) => boolean,
): Person[] {
  const [last, setLast] = useState(() => ({ roster, view, rows: roster.filter(belongs) }))
  if (last.roster === roster && last.view === view) return last.rows
  const rows = holdPlaces(last.view === view ? last.rows : [], roster, belongs)
  setLast({ roster, view, rows })
  return rows
}
