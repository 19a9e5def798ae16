import { screen, within } from 'expo-router/testing-library'
import { AccessibilityInfo } from 'react-native'
import * as reads from '@/offline/reads'
import { answerDialog, launchAs, pass, press, standIn, type } from '../../../test/app'

const LIVE_MS = 12_000
const names = ['Bea Stone', 'Cal Díaz', 'Eve Moss']

/** A session of Priya's at 18:30, with three new customers booked. */
function addSession(details = {}) {
  const marcus = standIn.colleague('marcus')
  const { activityId, locationId } = marcus.get('/today').sessions[0]
  const staffIds = [marcus.get('/staff').items.find(({ name }) => name === 'Priya Nair').userId]
  const { id } = marcus.post('/sessions', {
    activityId,
    locationId,
    staffIds,
    start: '2027-01-06T18:30:00',
    durationMin: 60,
    capacity: 5,
    ...details,
  })
  const book = (name, more) =>
    marcus.post('/bookings', {
      sessionId: id,
      customerId: marcus.post('/customers', { name, ...more }).id,
    })
  return { marcus, book, path: `/sessions/${id}`, bookings: names.map((name) => book(name)) }
}

const rows = () =>
  screen
    .queryAllByRole('button', { name: /^(Check in|More for) / })
    .map(({ props }) => props.accessibilityLabel.replace(/^(Check in|More for) /, ''))
const row = (name) => within(screen.getByLabelText(name))

test('a tap ticks the row, counts the arrival and tells a screen reader', async () => {
  const { path } = addSession()
  await launchAs('dana', path)
  await press('Check in Cal Díaz')
  await pass(LIVE_MS)
  expect(row('Cal Díaz').getByText('In 17:55')).toBeOnTheScreen()
  expect(screen.getByLabelText('Arrived: 1')).toBeOnTheScreen()
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Cal Díaz is in')
})

test.each(['online', 'offline'])('%s, a tap redraws its own row and no other', async (signal) => {
  await launchAs('dana', addSession().path)
  if (signal === 'offline') standIn.fail()
  await press('Check in Bea Stone')
  await pass(LIVE_MS)
  const drawing = jest.spyOn(reads, 'useRosterRow').mockClear()
  await press('Check in Cal Díaz')
  expect(row('Cal Díaz').getByText(/^In /)).toBeOnTheScreen()
  expect(new Set(drawing.mock.calls.map(([, bookingId]) => bookingId)).size).toBe(1)
})

test('rows keep their places while people are checked in, cancelled, moved and added', async () => {
  const { marcus, book, path, bookings } = addSession()
  await launchAs('dana', path)
  await press('To come 3', 'radio')
  await press('Check in Bea Stone')
  marcus.post(`/bookings/${bookings[1].id}/cancel`)
  marcus.post(`/bookings/${bookings[2].id}/move`, {
    sessionId: marcus.get('/today').sessions.at(-1).id,
  })
  book('Abe Early')
  await pass(LIVE_MS)
  expect(rows()).toEqual([...names, 'Abe Early'])
  expect(row('Cal Díaz').getByText('Cancelled')).toBeOnTheScreen()
  expect(row('Eve Moss').getByText('Moved')).toBeOnTheScreen()

  await press('All 2', 'radio')
  expect(rows()).toEqual(['Abe Early', 'Bea Stone'])
})

test('search looks through everyone, whichever filter was on', async () => {
  await launchAs('dana', addSession().path)
  await press('In 0', 'radio')
  expect(screen.getByText('Nobody is in yet')).toBeOnTheScreen()
  await press('Search')
  await type('Search this roster', 'diaz')
  expect(rows()).toEqual(['Cal Díaz'])
})

test('a row says what the desk must know, with what is owed first', async () => {
  const { marcus, book, path } = addSession()
  const { customerId } = book('Gus Hale', { notes: 'Left knee' })
  marcus.post('/form-requests', {
    customerId,
    templateId: marcus.get('/form-templates').items[0].id,
  })
  await launchAs('dana', path)
  expect(
    screen.getByRole('button', {
      name: 'Gus Hale, To pay £14.00, Waiver unsigned, First visit, “Left knee”',
    }),
  ).toBeOnTheScreen()
})

test('it says when check-in opens, and offers it once the time comes', async () => {
  await launchAs('dana', addSession({ start: '2027-01-06T18:56:00' }).path)
  expect(screen.getByText('Check-in opens at 17:56.')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Check in Bea Stone' })).toBeNull()
  await pass(61_000)
  expect(screen.getByRole('button', { name: 'Check in Bea Stone' })).toBeOnTheScreen()
})

test('a full session offers the waiting list, and its capacity goes up but not below those booked', async () => {
  await launchAs('marcus', addSession({ capacity: 3 }).path)
  expect(screen.getByRole('button', { name: 'Add booking' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Waiting list' })).toBeOnTheScreen()
  await press('Session menu')
  await press(/^Change capacity/)
  await type('Capacity', '2')
  await press('Save')
  expect(screen.getByText(/3 people are booked|below/)).toBeOnTheScreen()
  await type('Capacity', '4')
  await press('Save')
  expect(screen.getByLabelText('Places left: 1')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add booking' })).toBeEnabled()
})

test.each([403, 409])(
  'a %i on assigning staff shows the server’s reason and keeps the choice',
  async (status) => {
    const { marcus, path } = addSession()
    await launchAs('marcus', `${path}?open=staff`)
    await press('Dana Reyes', 'checkbox')
    standIn.refuse(status, 'Dana is away that evening.', /PATCH/)
    await press('Save')
    expect(screen.getByText('Dana is away that evening.')).toBeOnTheScreen()
    standIn.heal()
    await press('Save')
    expect(marcus.get(path).staffNames.sort()).toEqual(['Dana Reyes', 'Priya Nair'])
  },
)

test('a coach can ask for cover, and is offered nothing of the desk’s or a manager’s', async () => {
  const { marcus, path } = addSession()
  await launchAs('priya', `${path}?open=staff`)
  expect(screen.queryByRole('button', { name: 'Add booking' })).toBeNull()
  await press('Session menu')
  expect(screen.queryByText('Assign staff')).toBeNull()
  await press(/^Ask for cover/)
  await answerDialog('Ask')
  expect(marcus.get('/cover-requests').items).toMatchObject([{ fromName: 'Priya Nair' }])
})

test('a coach who is taken off a session stops seeing its roster', async () => {
  const { marcus, path } = addSession()
  await launchAs('priya', path)
  expect(rows()).toEqual(names)
  marcus.patch(path, { staffIds: [] })
  await pass(61_000)
  expect(rows()).toEqual([])
  expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen()
})

test('a session cancelled while it is open says so, and offers no check-in', async () => {
  const { marcus, path } = addSession()
  await launchAs('dana', path)
  marcus.post(`${path}/cancel`, {})
  await pass(LIVE_MS)
  expect(screen.getByText('This session was cancelled.')).toBeOnTheScreen()
  expect(screen.queryAllByRole('button', { name: /^(Check in|Scan|Add booking)/ })).toEqual([])
})
