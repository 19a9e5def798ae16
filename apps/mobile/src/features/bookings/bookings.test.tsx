import { fireEvent, screen } from 'expo-router/testing-library'
import { answerDialog, launchAs, pass, press, standIn, type } from '../../../test/app'

/** A class of its own at the demo studio, and Zelda, who holds a 20-credit pack. */
function arrange({ inMinutes = 5, ...more } = {}) {
  const owner = standIn.colleague('olivia')
  const activity = owner.post('/activities', { name: 'Trapeze', durationMin: 60, priceMinor: 1400 })
  const location = owner.post('/locations', { name: 'Loft' })
  const addSession = (minutes, details = {}) =>
    owner.post('/sessions', {
      activityId: activity.id,
      locationId: location.id,
      start: new Date(Date.now() + minutes * 60_000).toISOString(),
      durationMin: 60,
      capacity: 10,
      ...details,
    })
  const session = addSession(inMinutes, more)
  const zelda = owner.post('/customers', { name: 'Zelda Quist' })
  const pack = owner.get('/products').items.find(({ kind }) => kind === 'pack')
  owner.post('/entitlements', { customerId: zelda.id, productId: pack.id })
  return {
    owner,
    zelda,
    session,
    addSession,
    path: `/sessions/${session.id}`,
    book: (who = zelda) => {
      const { id } = typeof who === 'string' ? owner.post('/customers', { name: who }) : who
      return owner.post('/bookings', { sessionId: session.id, customerId: id })
    },
    roster: () => owner.get(`/sessions/${session.id}`).roster,
    credits: () => owner.get(`/customers/${zelda.id}`).entitlements[0].creditsLeft,
  }
}

async function pick(search, name) {
  await type('Search by name, e-mail or phone', search)
  await pass(500)
  await press(name)
}

describe('Add booking', () => {
  test('a known customer is booked and in with three taps, on their pack', async () => {
    const { path, roster } = arrange()
    await launchAs('dana', path)
    await press('Add booking')
    await pick('zelda', /Zelda Quist/)
    expect(
      screen.getByRole('radio', { checked: true, name: /Uses 1 of 20 credits/ }),
    ).toBeOnTheScreen()
    expect(screen.queryByRole('radio', { name: /Free/ })).toBeNull()
    await press('Book and check in')
    expect(await screen.findByText('Zelda Quist is in')).toBeOnTheScreen()
    await pass(1000)
    expect(roster()).toMatchObject([{ status: 'checkedIn', creditsLeft: 19 }])
  })

  test('a new walk-in can buy a pack on the way, and it pays for the class', async () => {
    const { path, roster } = arrange({ inMinutes: -10 })
    await launchAs('dana', path)
    await press('Add booking')
    await pick('Yara Newcomer', 'New customer')
    await press('Add customer')
    await press('Sell a pack')
    await press(/20 classes/, 'radio')
    await press('Sell for £200.00')
    await press('Book')
    expect(roster()).toMatchObject([{ name: 'Yara Newcomer', status: 'booked', creditsLeft: 19 }])
  })

  test('the desk can keep a credit and take payment, and a lost reply books once', async () => {
    const { path, roster, credits } = arrange({ inMinutes: 180 })
    await launchAs('dana', path)
    await press('Add booking')
    await pick('zelda', /Zelda Quist/)
    await press(/Pay £14.00/, 'radio')
    expect(screen.queryByRole('button', { name: 'Book and check in' })).toBeNull()
    standIn.loseReply(/POST \/bookings/)
    await press('Book')
    standIn.heal()
    await pass(30_000)
    expect(screen.getByText('Zelda Quist is already booked on this session.')).toBeOnTheScreen()
    expect(roster()).toMatchObject([{ toPayMinor: 1400 }])
    expect(credits()).toBe(20)
  })

  test('if the last place goes meanwhile, they can wait, and are booked with a tap when it opens', async () => {
    const { owner, path, book, credits } = arrange({ capacity: 1 })
    await launchAs('dana', path)
    await press('Add booking')
    await pick('zelda', /Zelda Quist/)
    const rival = book('Rival Racer')
    await press('Book')
    await press('Add to waiting list')

    owner.post(`/bookings/${rival.id}/cancel`)
    await pass(1000)
    await press(/Waiting list/)
    await press('Book Zelda Quist')
    expect(screen.getByText('Zelda Quist is booked')).toBeOnTheScreen()
    expect(credits()).toBe(19)
  })
})

describe('a booking’s menu', () => {
  test('a late cancellation says first that the credit is kept', async () => {
    const { path, book, credits } = arrange()
    book()
    await launchAs('dana', path)
    await press(/^Zelda Quist/)
    await press('Cancel booking')
    expect(screen.getByText(/credit is not returned/)).toBeOnTheScreen()
    await press('Cancel booking')
    expect(screen.getByText(/is cancelled. Credit not returned./)).toBeOnTheScreen()
    expect(credits()).toBe(19)
  })

  test('marking paid asks first, and goes in the history', async () => {
    const { path, book } = arrange()
    book('Omar Owing')
    await launchAs('dana', path)
    await press(/^Omar Owing/)
    await press('Mark £14.00 paid')
    expect(await answerDialog('Mark paid')).toMatch('Has Omar Owing paid £14.00?')
    await press(/^Omar Owing.*Paid/)
    await press('History')
    expect(screen.getByText(/17:55 · Dana.*At the desk/)).toBeOnTheScreen()
  })

  test('offline, a no-show is refused with the reason in the sheet', async () => {
    const { path, book, roster } = arrange({ inMinutes: -5 })
    book()
    await launchAs('dana', path)
    standIn.fail()
    await pass(61_000)
    await press(/^Zelda Quist/)
    await press('Mark no-show')
    expect(screen.getByText(/needs a connection, so nothing was changed/)).toBeOnTheScreen()
    expect(roster()).toMatchObject([{ status: 'booked' }])
  })

  test('an instructor can mark and reverse a no-show, and is offered nothing of the desk’s', async () => {
    const staffIds = [standIn.colleague('priya').me.user.id]
    const { path, book, roster } = arrange({ inMinutes: -5, staffIds })
    book()
    await launchAs('priya', path)
    await press(/^Zelda Quist/)
    expect(screen.queryByRole('button', { name: /Move|Cancel|Show code|Open customer/ })).toBeNull()
    await press('Mark no-show')
    expect(roster()).toMatchObject([{ status: 'noShow' }])
    await press(/^Zelda Quist/)
    await press('Reverse no-show')
    expect(roster()).toMatchObject([{ status: 'booked' }])
  })

  test('a late move warns about the credit, and goes back to the roster', async () => {
    const { owner, path, book, addSession } = arrange()
    const later = addSession(48 * 60)
    const { id } = book()
    await launchAs('dana', path)
    await press(/^Zelda Quist/)
    await press('Move booking')
    await press('Same activity', 'radio')
    await press(/^Trapeze, 17:55/)
    expect(screen.getByText(/cancelling doesn’t return the credit/)).toBeOnTheScreen()
    await press('Move booking')
    expect(screen).toHavePathname(path)
    expect(owner.get(`/bookings/${id}/summary`).sessionId).toBe(later.id)
  })
})

test('Wrap up spares somebody whose check-in hasn’t been sent yet', async () => {
  const { path, book, roster } = arrange({ inMinutes: -5 })
  book()
  book('Abe Absent')
  await launchAs('dana', path)
  standIn.delay(5000, /POST \/checkins/)
  await press('Check in Zelda Quist')
  await press('Session menu')
  await press(/Wrap up/)
  expect(await answerDialog('Mark no-shows')).toMatch('Mark 1 no-show? Abe Absent didn’t check in.')
  expect(roster().map(({ status }) => status)).toEqual(['noShow', 'booked'])
})

test('a manager adds a pack in Setup, is told what is missing, and can archive it', async () => {
  const marcus = await launchAs('marcus', '/setup/products')
  const saved = () => marcus.get('/products').items.find(({ name }) => name === 'Five classes')
  await press('Add a pack or pass')
  await type('Name', 'Five classes')
  await type('Price (GBP)', '62.50')
  await press('Save')
  expect(screen.getByText('Enter how many credits the pack holds.')).toBeOnTheScreen()
  await type('Credits', '5')
  await press('Save')
  expect(saved()).toMatchObject({ kind: 'pack', priceMinor: 6250, credits: 5, validDays: null })

  await press('Pack · £62.50 · 5 credits · no end date')
  fireEvent(screen.getByLabelText('On sale'), 'valueChange', false)
  await press('Save')
  expect(saved().active).toBe(false)
  expect(screen.getByRole('heading', { name: 'Archived' })).toBeOnTheScreen()
})
