import { routes, type StaffMember } from '@business-day/shared'
import { useMembership } from '@/api/account'
import { useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Failure } from '@/components/Failure'
import { FormSheet } from '@/components/form/FormSheet'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { showSnack } from '@/components/Snackbar'
import { confirm } from '@/platform/dialogs'
import { RoleField } from './RoleField'

export function MemberSheet({ member, onClose }: { member: StaffMember; onClose: () => void }) {
  const { userId, name, role } = member
  const isMe = useMembership().user.id === userId
  const form = useSchemaForm(routes.changeRole.body, { role })
  const changeRole = useWrite(routes.changeRole)
  const remove = useWrite(routes.removeStaff)

  async function askToRemove() {
    const message = 'They lose access at once and come off their future sessions.'
    if (!(await confirm({ title: `Remove ${name}?`, message, yes: 'Remove', destructive: true })))
      return
    const onSuccess = () => {
      onClose()
      showSnack(`${name} is removed`)
    }
    remove.mutate({ params: { userId } }, { onSuccess })
  }

  return (
    <FormSheet
      title={name}
      form={form}
      onClose={onClose}
      onSubmit={(body) => changeRole.mutateAsync({ params: { userId }, body })}
      footer={
        !isMe && (
          <Button
            kind="danger"
            label="Remove from staff"
            busy={remove.isPending}
            onPress={askToRemove}
          />
        )
      }
    >
      <RoleField />
      <Failure error={remove.error} />
    </FormSheet>
  )
}
