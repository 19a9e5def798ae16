import { fireEvent, screen } from 'expo-router/testing-library'
import { answerDialog, launch, launchAs, pass, press, standIn, type } from '../../../test/app'

const SNACK_MS = 6000
const on = (who, date) => who.get(`/sessions?from=${date}&to=${date}`).items
const find = (who, date, clock, activity) =>
  on(who, date).find(
    ({ start, activityName }) => start.includes(`T${clock}`) && activityName === activity,
  )

async function pick(label, option) {
  await press(new RegExp(`^${label}: `))
  await press(option, 'radio')
}

afterEach(() => pass(3 * SNACK_MS))

test('a manager adds a weekly session, and the activity fills in what they haven’t typed', async () => {
  const marcus = await launchAs('marcus', '/schedule')
  // The phone is in Tokyo, where it is Thursday already.
  expect(await screen.findByText('Today, Wed 6 Jan')).toBeOnTheScreen()
  await press('Thu 21 Jan', 'radio')
  await press('Add session')
  await type('Duration (minutes)', '50')
  await pick('Activity', 'Mat Pilates')
  await type('Start time', 'teatime')
  await press('Save')
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a time such as/)

  await type('Start time', '6.30 pm')
  await press('Noor Haddad', 'checkbox')
  fireEvent(screen.getByLabelText('Repeat weekly'), 'valueChange', true)
  await pick('Until', 'Thu 28 Jan')
  await press('Save')
  expect(await screen.findByRole('button', { name: /^Mat Pilates, 18:30/ })).toBeOnTheScreen()
  expect(on(marcus, '2027-01-28')).toMatchObject([
    { durationMin: 50, capacity: 12, locationName: 'Studio 2', staffNames: ['Noor Haddad'] },
  ])
})

test('a clash is asked about before saving, and an edit keeps what a colleague changed meanwhile', async () => {
  const olivia = standIn.colleague('olivia')
  const yin = find(olivia, '2027-01-07', '20:30', 'Yin')
  await launchAs('marcus', `/schedule/${yin.id}`)
  await type('Start time', '1830')
  olivia.patch(`/sessions/${yin.id}`, { capacity: 20 })
  await press('Save')
  expect(await answerDialog('Change it')).toMatch(
    /Studio 1 and Priya Nair already have Vinyasa Flow/,
  )
  expect(olivia.get(`/sessions/${yin.id}`).start).toContain('T20:30')

  await press('Save')
  await answerDialog('Save anyway')
  expect(find(olivia, '2027-01-07', '18:30', 'Yin').capacity).toBe(20)
})

test('cancelling says what happens to the bookings first', async () => {
  const olivia = standIn.colleague('olivia')
  const yin = find(olivia, '2027-01-07', '20:30', 'Yin')
  await launchAs('marcus', `/schedule/${yin.id}`)
  await press('Cancel this session')
  expect(await answerDialog('Cancel session')).toContain(`${yin.booked} bookings will be cancelled`)
  expect(olivia.get(`/sessions/${yin.id}`).status).toBe('cancelled')
})

test('an instructor sees their own sessions, and no way to change them, even by address', async () => {
  await launchAs('tom', '/schedule/new')
  expect(await screen.findAllByRole('button', { name: /^Bouldering Basics/ })).toHaveLength(2)
  expect(screen.queryByRole('button', { name: /Vinyasa|^Edit|Add session/ })).toBeNull()
})

test('a closure lists the bookings it hits, and saves nothing until that is confirmed', async () => {
  const marcus = await launchAs('marcus', '/time-off')
  const [{ name }] = marcus.get(`/sessions/${on(marcus, '2027-01-08')[0].id}`).roster
  const closures = () =>
    marcus.get('/unavailability').items.filter(({ reason }) => reason === 'Repairs')
  await press('Add closure')
  await pick('From', 'Fri 8 Jan')
  await type('Reason', 'Repairs')
  await press('Save')
  expect(screen.getAllByText(new RegExp(name))[0]).toBeOnTheScreen()
  await press('Go back')
  expect(closures()).toEqual([])

  await press('Save')
  await press('Save anyway')
  expect(await screen.findByText('Fri 8 Jan · Repairs')).toBeOnTheScreen()
  expect(closures()).toMatchObject([
    { start: '2027-01-08T00:00:00+00:00', end: '2027-01-09T00:00:00+00:00' },
  ])
  await press('Remove: Every location is closed, Fri 8 Jan')
  await answerDialog('Remove')
  expect(closures()).toEqual([])
})

test('a coach asks for cover on one of their sessions, and can withdraw it', async () => {
  await launchAs('tom', '/cover')
  await press('Ask for cover')
  await press(/Thu 7 Jan, 14:00/)
  const withdraw = 'Withdraw Bouldering Basics on Thu 7 Jan, 14:00'
  await press(withdraw)
  expect(screen.queryByRole('button', { name: withdraw })).toBeNull()
})

describe('the Notifier', () => {
  test('raises a cover request, and leads to it; whoever accepts second is told why not', async () => {
    await launchAs('tom', '/more')
    const priya = standIn.colleague('priya')
    const request = priya.post('/cover-requests', {
      sessionId: find(priya, '2027-01-07', '20:30', 'Yin').id,
    })
    await pass(1000)
    expect(screen.getByText('Priya Nair needs cover for Yin on Thu 7 Jan, 20:30')).toBeOnTheScreen()
    await press('View')
    await press('Accept Yin on Thu 7 Jan, 20:30')
    standIn.colleague('noor').post(`/cover-requests/${request.id}/accept`)
    await answerDialog('Take it')
    expect(screen.getByText('This session is already covered.')).toBeOnTheScreen()
  })

  test('raises an assignment at another business within a minute, and opens it there', async () => {
    const priya = await launchAs('priya', '/more')
    const jules = standIn.colleague('jules', 'Lakeshore Boxing')
    const session = on(jules, '2027-01-08').find(
      ({ staffIds }) => !staffIds.includes(priya.me.user.id),
    )
    jules.patch(`/sessions/${session.id}`, { staffIds: [priya.me.user.id] })
    await pass(60_000)
    await press('View')
    expect(await screen.findByRole('heading', { name: session.activityName })).toBeOnTheScreen()
  })

  test('catches up on what came while the app was closed, once', async () => {
    const tom = await launchAs('tom', '/more')
    await pass()
    screen.unmount()
    const olivia = standIn.colleague('olivia')
    olivia.patch(`/sessions/${find(olivia, '2027-01-07', '20:30', 'Yin').id}`, {
      staffIds: [tom.me.user.id],
    })
    await launch('/more')
    expect(await screen.findByText('You’re now on Yin on Thu 7 Jan, 20:30')).toBeOnTheScreen()
    await pass(SNACK_MS)
    screen.unmount()
    await launch('/more')
    await pass(1000)
    expect(screen.queryByText(/You’re now on/)).toBeNull()
  })
})
