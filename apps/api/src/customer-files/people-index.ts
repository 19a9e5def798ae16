import { inArray, or } from 'drizzle-orm'
import { nameKey, searchTextOf } from '../customers/contact'
import { customers } from '../customers/customers.tables'

interface Contact {
  name: string
  email: string | null
  phone: string | null
}

function keysOf({ name, email, phone }: Contact): string[] {
  const key = nameKey(name)
  const contacts = [email, phone].filter(Boolean)
  return contacts.length > 0 ? contacts.map((contact) => `${key}\n${contact}`) : [key]
}

/** A condition on customers that lets through all whom an index could match with `people`. */
export const mightBeAmong = (people: Contact[]) =>
  or(
    inArray(
      customers.email,
      people.flatMap(({ email }) => email ?? []),
    ),
    inArray(
      customers.phone,
      people.flatMap(({ phone }) => phone ?? []),
    ),
    inArray(
      customers.searchText,
      people.map(({ name }) => searchTextOf({ name })),
    ),
  )

/**
 * Finds the same person: the same name, with the same e-mail or phone or with neither on both
 * sides. Siblings on one e-mail and strangers with one name stay apart.
 */
export class PeopleIndex<Value> {
  private readonly values = new Map<string, Value>()

  find(person: Contact): Value | undefined {
    return keysOf(person)
      .map((key) => this.values.get(key))
      .find(Boolean)
  }

  add(person: Contact, value: Value): void {
    for (const key of keysOf(person)) if (!this.values.has(key)) this.values.set(key, value)
  }
}
