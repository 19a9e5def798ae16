/** Keeps the results of a pure computation by key, and starts afresh once it holds `most`. */
export function remembering<Value>(most: number) {
  const known = new Map<string, Value>()
  return (key: string, compute: () => Value): Value => {
    let value = known.get(key)
    if (value === undefined) {
      if (known.size >= most) known.clear()
      value = compute()
      known.set(key, value)
    }
    return value
  }
}
