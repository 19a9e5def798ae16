import { roleNames, rolesManagedBy, type Role } from '@business-day/shared'
import { useMembership } from '@/api/account'
import { ChipsField, useField } from '@/components/form/fields'

const duties: Record<Role, string> = {
  owner: 'Does everything, including payments and deleting the business.',
  manager: 'Runs the schedule, customers and Setup.',
  frontDesk: 'Checks people in, books, and looks after customers.',
  instructor: 'Sees their own sessions and checks people in.',
}

export function RoleField() {
  const options = rolesManagedBy(useMembership().role).map((value) => ({
    value,
    label: roleNames[value],
  }))
  const { value } = useField<Role>('role')
  return <ChipsField name="role" label="Role" options={options} hint={value && duties[value]} />
}
