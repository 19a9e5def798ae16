import { hash, randomBytes, randomInt } from 'node:crypto'

/** 256 random bits, safe in a URL. */
export const newToken = () => randomBytes(32).toString('base64url')

export const newCode = (alphabet: string, length: number) =>
  Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('')

/** What is stored in place of a secret. */
export const digest = (secret: string) => hash('sha256', secret, 'base64url')
