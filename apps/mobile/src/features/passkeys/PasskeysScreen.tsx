import { atOffset, formatDate, routes, type Passkey } from '@business-day/shared'
import { useState } from 'react'
import { useRead, useWrite } from '@/api/hooks'
import { Button, IconButton } from '@/components/Button'
import { ListCard } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { showFailure } from '@/components/Snackbar'
import { Empty, Loaded } from '@/components/States'
import { confirm } from '@/platform/dialogs'
import { canUsePasskeys } from '@/platform/passkeys'
import { AddPasskeySheet } from './AddPasskeySheet'

export function PasskeysScreen() {
  const read = useRead(routes.listPasskeys, {})
  const [adding, setAdding] = useState(false)
  const supported = canUsePasskeys()
  return (
    <Screen
      title="Passkeys"
      subtitle="A mailed code always works too"
      onRefresh={read.refetch}
      footer={
        supported && (
          <Button grow icon="add" label="Add a passkey" onPress={() => setAdding(true)} />
        )
      }
    >
      {!supported && <Notice message="Passkeys can’t be made or used on this device." />}
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="key-outline"
              title="No passkeys yet"
              hint="Add one to sign in with your face, fingerprint or screen lock."
            />
          ) : (
            <ListCard>
              {items.map((passkey) => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </ListCard>
          )
        }
      </Loaded>
      {adding && <AddPasskeySheet onClose={() => setAdding(false)} />}
    </Screen>
  )
}

/** A passkey belongs to no business, so its times come in UTC. */
function dateOnThisPhone(instant: string): string {
  const date = new Date(instant)
  return formatDate(atOffset(date.getTime(), -date.getTimezoneOffset()))
}

function PasskeyRow({ passkey: { id, name, createdAt, lastUsedAt } }: { passkey: Passkey }) {
  const remove = useWrite(routes.removePasskey)
  async function ask() {
    const sure = await confirm({
      title: `Remove “${name}”?`,
      message: 'It won’t sign you in again. A device that is signed in stays signed in.',
      yes: 'Remove',
      destructive: true,
    })
    if (sure) remove.mutate({ params: { id } }, { onError: showFailure })
  }
  return (
    <ListRow
      icon="key-outline"
      title={name}
      detail={`Added ${dateOnThisPhone(createdAt)} · ${lastUsedAt ? `Last used ${dateOnThisPhone(lastUsedAt)}` : 'Not used yet'}`}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          disabled={remove.isPending}
          onPress={ask}
        />
      }
    />
  )
}
