import { fold, type ImportField } from '@business-day/shared'

const WHOSE = '(?:customer|client|member|contact|student|primary)?'

/** Matched against a heading's letters alone, so `E-mail 1 - Value` is `emailvalue`. */
const patterns: [ImportField, string][] = [
  ['name', `${WHOSE}(?:full|display)?name|customer|client|member|student|nom|nombre|naam|nome`],
  ['firstName', `${WHOSE}(?:first|given|fore)name|first|vorname|prenom|voornaam`],
  ['middleName', '(?:middle|additional)names?'],
  [
    'lastName',
    `${WHOSE}(?:last|family|sur)name|last|nachname|nomdefamille|apellidos?|achternaam|cognome`,
  ],
  ['email', `${WHOSE}(?:home|work)?e?mail(?:address|adresse|value)?|courriel|correo`],
  [
    'phone',
    `${WHOSE}(?:(?:mobile|cell|home|work|business)?(?:phone|telephone|tel)|mobile|cell)(?:number|no|value|mobile|home|work)?|contactnumber|telefon|telefono|telefoon|handy`,
  ],
  ['notes', 'notes?|memo|comments?|remarks?'],
  ['product', '(?:pack|package|pass|membership|plan|product)(?:name|type)?|pricingoption'],
  [
    'credits',
    'credits?|remaining|(?:credits?|classes|sessions|visits)(?:left|remaining|balance)|remaining(?:credits|classes|sessions|visits)',
  ],
  [
    'expires',
    '(?:pack|pass|membership|credits?)?(?:expires|expiry|expiration)(?:date|on|at)?|validuntil|validto',
  ],
]
const matchers = patterns.map(([field, pattern]) => ({
  field,
  regex: new RegExp(`^(?:${pattern})$`),
}))

export function fieldOfHeading(heading: string): ImportField {
  const letters = fold(heading.slice(0, 80)).replace(/\(.*\)|\P{L}/gu, '')
  return matchers.find(({ regex }) => regex.test(letters))?.field ?? 'skip'
}

export const holdsNames = (fields: ImportField[]) =>
  fields.some((field) => field === 'name' || field === 'firstName' || field === 'lastName')

/** Several columns may hold these. For the rest, the first that fits is the guess. */
export const repeatable: ImportField[] = ['skip', 'email', 'phone', 'notes']

export function guessFields(headings: string[]): ImportField[] {
  const found = headings.map(fieldOfHeading)
  const has = (field: ImportField) => found.includes(field)
  return found.map((field, index) => {
    if (!repeatable.includes(field) && found.indexOf(field) < index) return 'skip'
    // Beside only one half of a name, “Name” is the other half.
    if (
      field === 'name' &&
      has('firstName') !== has('lastName') &&
      !/full|display/i.test(headings[index] ?? '')
    )
      return has('firstName') ? 'lastName' : 'firstName'
    // A plan's name alone doesn't say what is left of it.
    if (field === 'product' && !has('credits') && !has('expires')) return 'skip'
    return field
  })
}
