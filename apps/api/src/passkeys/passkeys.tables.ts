import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core'
import { userId } from '../auth/auth.tables'
import { id, instant } from '../database/columns'

export const passkeys = pgTable(
  'passkeys',
  {
    id: id(),
    userId: userId().notNull(),
    name: text().notNull(),
    /** This and the key are base64url. */
    credentialId: text().notNull().unique(),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (t) => [index().on(t.userId)],
)

export const passkeyChallenges = pgTable('passkey_challenges', {
  /** A digest of the challenge and what it is for. */
  hash: text().primaryKey(),
  expiresAt: instant().notNull(),
})
