export const roles = ['owner', 'manager', 'frontDesk', 'instructor'] as const
export type Role = (typeof roles)[number]

export const roleNames: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  frontDesk: 'Front desk',
  instructor: 'Instructor',
}

/** `own` limits an action to the sessions a person is assigned to, or to their own records. */
export type Scope = 'all' | 'own'

const owners = { owner: 'all' } as const
const managers = { ...owners, manager: 'all' } as const
const desk = { ...managers, frontDesk: 'all' } as const
const everyone = { ...desk, instructor: 'all' } as const

/** Who may do what. The API's guard and the app's menus both read this table. */
const grants = {
  /** What every colleague sees: the business, its locations, activities and staff names. */
  member: everyone,
  viewSessions: { ...desk, instructor: 'own' },
  checkIn: { ...desk, instructor: 'own' },
  customers: desk,
  /** Book, move, cancel, the waiting list, selling, sending forms and requesting payment. */
  book: desk,
  bookFree: managers,
  /** Import, export and delete customers. */
  manageCustomers: managers,
  /** Create, edit and cancel sessions, assign staff, and mark closures. */
  schedule: managers,
  /** Mark time off and ask for cover. */
  timeOff: { ...managers, frontDesk: 'own', instructor: 'own' },
  reportIssues: everyone,
  updateIssues: { ...desk, instructor: 'own' },
  setup: managers,
  /** Managers and owners, the payments switch, billing, and deleting the business. */
  ownBusiness: owners,
} satisfies Record<string, Partial<Record<Role, Scope>>>

export type Permission = keyof typeof grants

export function scopeOf(role: Role, permission: Permission): Scope | undefined {
  const grant: Partial<Record<Role, Scope>> = grants[permission]
  return grant[role]
}

export const can = (role: Role, permission: Permission) => scopeOf(role, permission) !== undefined

/** Whether `role` may invite, promote to, or remove someone who holds `target`. */
export const mayManageRole = (role: Role, target: Role) =>
  can(role, target === 'owner' || target === 'manager' ? 'ownBusiness' : 'setup')

export const rolesManagedBy = (role: Role) => roles.filter((target) => mayManageRole(role, target))

export const mayUpdateIssue = (
  who: { role: Role; userId: string },
  issue: { reportedBy: string },
) => scopeOf(who.role, 'updateIssues') === 'all' || issue.reportedBy === who.userId
