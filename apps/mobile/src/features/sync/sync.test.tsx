import { HOUR, MINUTE } from '@business-day/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'
import { AppState } from 'react-native'
import { signIn } from '@/api/account'
import { useConnection } from '@/api/connection'
import { answerDialog, launch, launchAs, pass, press, standIn } from '../../../test/app'

const SENDING = /POST \/checkins$/

/** The 18:00 class, two people who are still to come, and a manager on another phone. */
function evening() {
  const manager = standIn.colleague('marcus')
  const { items } = manager.get('/rosters')
  const session = items.find(
    ({ activityName, start }) =>
      activityName === 'Vinyasa Flow' && start.startsWith('2027-01-06T18:00'),
  )
  const [first, second] = session.roster.filter(({ status }) => status === 'booked')
  const path = `/sessions/${session.id}`
  const newArrivals = () => manager.get(path).arrived - session.arrived
  return { manager, session, items, first, second, path, newArrivals }
}

const tap = ({ name }) => press(`Check in ${name}`)
const banner = (name) => screen.queryByRole('button', { name })
const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))

async function go(path) {
  act(() => router.push(path))
  await pass()
}

/** Kills the app and starts it again, with nothing left in memory. */
async function relaunch(path) {
  screen.unmount()
  useConnection.setState(useConnection.getInitialState())
  await launch(path)
}

/** Has `login` check the first person in with no signal, while the desk cancels their booking. */
async function refusedTap(login) {
  const scene = evening()
  await launchAs(login, scene.path)
  standIn.fail()
  await tap(scene.first)
  scene.manager.post(`/bookings/${scene.first.bookingId}/cancel`)
  standIn.heal()
  await pass(5000)
  await press('1 couldn’t sync')
  return scene
}

test('a normal online tap shows no banner, and a slow one shows what is waiting', async () => {
  const { first, second, path, newArrivals } = evening()
  await launchAs('dana', path)
  standIn.delay(800, SENDING)
  await tap(first)
  expect(screen.getByText(`${first.name} is in`)).toBeOnTheScreen()
  expect(screen.queryByText(/waiting/i)).toBeNull()
  await pass(3000)
  expect(screen.queryByText(/waiting/i)).toBeNull()

  standIn.delay(6000, SENDING)
  await tap(second)
  await pass(2500)
  expect(banner(/^1 waiting/)).toBeOnTheScreen()
  await pass(4000)
  expect(screen.queryByText(/waiting/i)).toBeNull()
  expect(newArrivals()).toBe(2)
})

test('with no signal and a clock 3 hours out, a cold start checks people in and lists what waits', async () => {
  const { first, second, path, manager, newArrivals } = evening()
  standIn.phoneAheadMs = 3 * HOUR
  jest.setSystemTime(Date.now() + 3 * HOUR)
  await launchAs('dana')
  standIn.fail()
  await relaunch(path)
  await tap(first)
  await tap(second)
  await press('Undo')
  await relaunch('/')

  await press('Offline · 3 waiting, updated 17:55')
  expect(screen.getByText('Vinyasa Flow, 18:00 · undone 17:55')).toBeOnTheScreen()
  await press('Send now')
  expect(screen.getByText(/^Still not sent/)).toBeOnTheScreen()
  standIn.heal()
  await press('Send now')
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen()
  expect(newArrivals()).toBe(1)
  const row = manager.get(path).roster.find(({ bookingId }) => bookingId === first.bookingId)
  expect(row.checkInAt).toMatch(/T17:55/)
})

test('coming to the foreground sends the queue, though NetInfo still says offline', async () => {
  const { first, path, newArrivals } = evening()
  AppState.addEventListener.mockClear()
  await launchAs('dana', path)
  const move = (state) =>
    act(async () => {
      AppState.currentState = state
      for (const [, heard] of AppState.addEventListener.mock.calls) heard(state)
    })
  standIn.fail()
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false }))
  expect(banner(/^Offline/)).toBeOnTheScreen()
  await tap(first)
  await move('background')
  await pass(2 * MINUTE)

  standIn.heal()
  await move('active')
  await pass(10)
  expect(newArrivals()).toBe(1)
  expect(banner(/Offline/)).toBeNull()
})

test('a colleague’s check-in shows without a touch', async () => {
  const { manager, session, first, path } = evening()
  await launchAs('dana', path)
  await pass(1000)
  const [id, at] = [first.customerId, new Date().toISOString()]
  manager.post('/checkins', {
    items: [{ id, at, kind: 'checkIn', bookingId: first.bookingId, sessionId: session.id }],
  })
  await pass(500)
  expect(screen.getByLabelText(`Arrived: ${session.arrived + 1}`)).toBeOnTheScreen()
})

test('Today rolls over at midnight with no signal, and the week is there though never opened', async () => {
  await launchAs('dana')
  standIn.fail()
  jest.setSystemTime(Date.parse('2027-01-06T23:59:55Z'))
  await pass(20_000)
  expect(screen.getByText(/Thu 7 Jan/)).toBeOnTheScreen()
  await relaunch('/week')
  expect(screen.getAllByText('Vinyasa Flow').length).toBeGreaterThan(0)
  expect(screen.queryByText(/^Wed 6 Jan/)).toBeNull()
})

test('Couldn’t sync says who, when and why, and Book again waits for a connection', async () => {
  const { first, newArrivals } = await refusedTap('dana')
  standIn.fail()
  await relaunch('/couldnt-sync')
  expect(screen.getByText(first.name)).toBeOnTheScreen()
  expect(screen.getByText('Vinyasa Flow, 18:00 · tapped 17:55')).toBeOnTheScreen()
  expect(screen.getByText(/^This booking was cancelled/)).toBeOnTheScreen()
  await press('Book again, check in')
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen()

  standIn.heal()
  await pass(4000)
  await press('Book again, check in')
  expect(screen.getByText('Nothing to decide')).toBeOnTheScreen()
  expect(newArrivals()).toBe(1)
})

test.each([
  ['priya', 1],
  ['dana', 0],
])('when %s dismisses a refusal, %i stays on the desk’s list', async (login, left) => {
  const { manager } = await refusedTap(login)
  expect(screen.queryAllByText('Book again, check in')).toHaveLength(1 - left)
  await press('Dismiss')
  await answerDialog('Dismiss')
  expect(screen.getByText('Nothing to decide')).toBeOnTheScreen()
  expect(manager.get('/checkins/refused').items).toHaveLength(left)
})

test('someone who lost their only business still sees why a check-in didn’t sync', async () => {
  const { manager, first, second, path } = evening()
  const dana = await launchAs('dana', path)
  standIn.fail()
  await tap(first)
  manager.delete(`/staff/${dana.me.user.id}`)
  standIn.heal()
  await pass(5000)
  await press('1 couldn’t sync')
  expect(screen.getByText('You no longer have access to this business.')).toBeOnTheScreen()
  expect(screen.getByText('Try again')).toBeOnTheScreen()
  expect(await stored()).not.toContain(second.name)
})

test('an entry that can’t be read is reported, and kept even when dismissed', async () => {
  const { user } = standIn.colleague('dana').me
  await AsyncStorage.setItem(`checkin:${user.id}:1`, 'half an entr')
  await launchAs('dana')
  await press('1 couldn’t sync')
  expect(screen.getByText('1 saved check-in can’t be read')).toBeOnTheScreen()
  await press('Dismiss')
  await answerDialog('Dismiss')
  expect(screen.getByText('Nothing to decide')).toBeOnTheScreen()
  expect(await stored()).toContain('half an entr')
})

test('signing out warns of what waits, clears the rosters, and keeps the queue for that user', async () => {
  const { first, second, path, newArrivals } = evening()
  const becomes = async (login) => {
    const { token, me } = standIn.colleague(login)
    await act(() => signIn(token, me))
    await pass(5000)
  }
  await launchAs('dana', path)
  standIn.fail()
  await tap(first)
  await go('/account')
  await press('Sign out')
  expect(await answerDialog('Sign out anyway')).toMatch(/^1 check-in not synced/)
  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen()
  expect(await stored()).not.toContain(second.name)

  standIn.heal()
  await becomes('tom')
  expect(banner(/waiting,/)).toBeNull()
  expect(newArrivals()).toBe(0)
  await becomes('dana')
  expect(newArrivals()).toBe(1)
})
