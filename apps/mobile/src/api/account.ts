import {
  can,
  me as meSchema,
  scopeOf,
  type Me,
  type Membership,
  type Permission,
} from '@business-day/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { z } from 'zod'
import { create } from 'zustand'
import { tokenStore } from '@/platform/tokenStore'

const KEY = 'account'

const savedAccount = z.object({ me: meSchema.optional(), businessId: z.string().optional() })

/** `me` without `token` is someone whose sign-in ended: what they had waiting is still theirs. */
interface Account extends z.infer<typeof savedAccount> {
  token?: string
}

export const useAccount = create<Account>(() => ({}))

async function change(patch: Account): Promise<void> {
  const { me, businessId: wanted, token } = { ...useAccount.getState(), ...patch }
  const ids = me?.memberships.map(({ business }) => business.id) ?? []
  const businessId = ids.length === 1 ? ids[0] : ids.find((id) => id === wanted)
  useAccount.setState({ me, businessId, token })
  await AsyncStorage.setItem(KEY, JSON.stringify({ me, businessId }))
}

/** Kept on the phone, so that the app starts with no signal. What can't be read means signing in. */
export async function loadAccount(): Promise<void> {
  try {
    const [token, saved] = await Promise.all([tokenStore.read(), AsyncStorage.getItem(KEY)])
    const account = savedAccount.parse(JSON.parse(saved ?? '{}'))
    useAccount.setState({ ...account, token: (account.me && token) ?? undefined }, true)
  } catch {
    useAccount.setState({}, true)
  }
}

export async function signIn(token: string, me: Me): Promise<void> {
  await tokenStore.write(token)
  await change({ token, me })
}

export async function endToken(token: string): Promise<void> {
  if (useAccount.getState().token !== token) return
  useAccount.setState({ token: undefined })
  await tokenStore.clear()
}

export async function forgetAccount(): Promise<void> {
  await change({ token: undefined, me: undefined })
  await tokenStore.clear()
}

export async function updateMe(me: Me): Promise<void> {
  const known = useAccount.getState().me
  if (known?.user.id === me.user.id && JSON.stringify(known) !== JSON.stringify(me))
    await change({ me })
}

export const openBusiness = (businessId: string) => change({ businessId })

export const openMembership = ({ token, me, businessId }: Account) =>
  token ? me?.memberships.find(({ business }) => business.id === businessId) : undefined

/** The signed-in user's place in the open business. Only for screens that need one to show. */
export function useMembership() {
  const membership: Membership | undefined = useAccount(openMembership)
  const user = useAccount(({ me }) => me?.user)
  if (!membership || !user) throw new Error('No business is open.')
  return {
    ...membership,
    user,
    may: (permission: Permission) => can(membership.role, permission),
    scopeOf: (permission: Permission) => scopeOf(membership.role, permission),
  }
}
