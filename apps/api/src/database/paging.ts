/** One page, from a query that asked for `size + 1` rows. `next` names the last row shown. */
export function pageOf<Row>(rows: Row[], size: number, cursorOf: (row: Row) => string) {
  const items = rows.slice(0, size)
  const last = rows.length > size ? items.at(-1) : undefined
  return { items, next: last && cursorOf(last) }
}
