import { clockOf, formatDate, routes, type FormRequest } from '@business-day/shared'
import { useRead, useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { Failure } from '@/components/Failure'
import { Notice } from '@/components/Notice'
import { Sheet } from '@/components/Sheet'
import { showSnack } from '@/components/Snackbar'
import { Loaded } from '@/components/States'
import { LinkActions } from '@/features/booking-link/LinkActions'
import { confirm } from '@/platform/dialogs'
import { FormText } from './FormText'

const WATCH_MS = 3000

interface Props {
  request: FormRequest
  onClose: () => void
}

function Unsigned({ request: { id, title, sentAt, customerName, customerEmail }, onClose }: Props) {
  const link = useRead(routes.formLink, { params: { id } })
  const withdraw = useWrite(routes.withdrawForm)

  async function askAndWithdraw() {
    const question = {
      title: `Withdraw ${title}?`,
      message: `${customerName}’s link will stop working.`,
    }
    if (!(await confirm({ ...question, yes: 'Withdraw', destructive: true }))) return
    await withdraw.mutateAsync({ params: { id } })
    onClose()
    showSnack(`Withdrew ${title}`)
  }

  return (
    <>
      <Notice
        message={
          customerEmail
            ? `Sent on ${formatDate(sentAt)} and not signed yet. You can also share the link.`
            : 'Not signed yet. They have no e-mail, so share the link or open it for them.'
        }
      />
      <Loaded read={link}>{({ url }) => <LinkActions url={url} />}</Loaded>
      <Failure error={withdraw.error} />
      <Button
        kind="danger"
        label="Withdraw form"
        busy={withdraw.isPending}
        onPress={() => askAndWithdraw().catch(() => {})}
      />
    </>
  )
}

/** A sent form: its link while it waits, then its signature. It goes inside a sheet. */
export function FormRequestPanel({ request, onClose }: Props) {
  const read = useRead(
    routes.getFormRequest,
    { params: { id: request.id } },
    { refetchInterval: (latest) => latest?.status === 'sent' && WATCH_MS },
  )
  return (
    <Loaded read={read}>
      {(latest) => (
        <>
          {latest.signedAt ? (
            <Notice
              tone="good"
              message={`Signed as “${latest.signedName}” on ${formatDate(latest.signedAt)} at ${clockOf(latest.signedAt)}.`}
            />
          ) : (
            <Unsigned request={latest} onClose={onClose} />
          )}
          <FormText html={latest.html} />
        </>
      )}
    </Loaded>
  )
}

export function FormRequestSheet({ request, onClose }: Props) {
  return (
    <Sheet title={request.title} subtitle={request.customerName} onClose={onClose}>
      <FormRequestPanel request={request} onClose={onClose} />
    </Sheet>
  )
}
