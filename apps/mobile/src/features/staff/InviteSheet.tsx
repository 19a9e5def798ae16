import { formatDayAndClock, roleNames, routes, type Invite } from '@business-day/shared'
import { setStringAsync } from 'expo-clipboard'
import { useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { Share } from 'react-native'
import { useMembership } from '@/api/account'
import { useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Failure } from '@/components/Failure'
import { SubmitButton } from '@/components/form/SubmitButton'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { useSubmit } from '@/components/form/useSubmit'
import { Sheet } from '@/components/Sheet'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { canShareLinks } from '@/platform/share'
import { RoleField } from './RoleField'

function NewInvite({ onMade }: { onMade: (invite: Invite) => void }) {
  const form = useSchemaForm(routes.createInvite.body, { role: 'instructor' })
  const create = useWrite(routes.createInvite)
  const submission = useSubmit(form, (body) => create.mutateAsync({ body }).then(onMade))
  return (
    <FormProvider {...form}>
      <RoleField />
      <SubmitButton of={submission} label="Make a code" />
    </FormProvider>
  )
}

function InviteCode({ invite, onRevoked }: { invite: Invite; onRevoked: () => void }) {
  const { id, code, role, expiresAt } = invite
  const { name } = useMembership().business
  const revoke = useWrite(routes.revokeInvite)
  const [copied, setCopied] = useState(false)
  const terms = `It works once, until ${formatDayAndClock(expiresAt)}.`
  const message = `Join ${name} on Business Day as ${roleNames[role]}: sign in, choose “Join a business” and enter ${code}. ${terms}`
  // A browser reports closing its share sheet as a failure, and the code is on screen either way.
  const share = () => void Share.share({ message }).catch(() => {})
  return (
    <>
      <Card>
        <Text variant="display" color="accent" centered selectable>
          {code}
        </Text>
        <Text color="quiet" centered>
          {roleNames[role]}. {terms}
        </Text>
      </Card>
      <Stack row wrap gap="sm">
        <Button
          grow
          kind="outline"
          icon={copied ? 'checkmark' : 'copy-outline'}
          label={copied ? 'Copied' : 'Copy'}
          onPress={() => void setStringAsync(code).then(setCopied)}
        />
        {canShareLinks && <Button grow icon="share-outline" label="Share" onPress={share} />}
      </Stack>
      <Failure error={revoke.error} />
      <Button
        kind="danger"
        label="Revoke"
        busy={revoke.isPending}
        onPress={() => revoke.mutate({ params: { id } }, { onSuccess: onRevoked })}
      />
    </>
  )
}

/** Shows an invite, or makes one first. */
export function InviteSheet({ invite: opened, onClose }: { invite?: Invite; onClose: () => void }) {
  const [invite, setInvite] = useState(opened)
  return (
    <Sheet title={invite ? 'Invite code' : 'Invite someone'} onClose={onClose}>
      {invite ? (
        <InviteCode invite={invite} onRevoked={onClose} />
      ) : (
        <NewInvite onMade={setInvite} />
      )}
    </Sheet>
  )
}
