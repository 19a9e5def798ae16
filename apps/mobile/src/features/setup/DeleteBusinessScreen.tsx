import { businessDeletion, routes } from '@business-day/shared'
import { useMembership } from '@/api/account'
import { useWrite } from '@/api/hooks'
import { TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { Notice } from '@/components/Notice'
import { exitBusiness } from '@/features/staff/exitBusiness'
import { NotForYourRole } from './NotForYourRole'

// Years of bookings take longer to erase than the usual 15 seconds.
const ERASING_MS = 300_000

export function DeleteBusinessScreen() {
  const { business, may } = useMembership()
  const form = useSchemaForm(businessDeletion, { name: '' })
  const erase = useWrite(routes.deleteBusiness, { timeoutMs: ERASING_MS })
  if (!may('ownBusiness')) return <NotForYourRole who="owners" />
  return (
    <FormScreen
      title="Delete business"
      subtitle={business.name}
      form={form}
      submitLabel="Delete for good"
      askBeforeLeaving={false}
      onSubmit={async (body) => {
        await erase.mutateAsync({ body })
        await exitBusiness(`${business.name} is deleted`)
      }}
    >
      <Notice
        tone="warning"
        message="This erases every customer, booking, credit, payment record, signed form, issue and picture, for all your staff. Customers aren’t told. It can’t be undone."
      />
      <TextField
        name="name"
        label="Business name"
        hint={`Type “${business.name}” to confirm.`}
        autoCorrect={false}
      />
    </FormScreen>
  )
}
