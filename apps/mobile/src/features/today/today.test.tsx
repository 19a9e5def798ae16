import { HOUR, MINUTE } from '@business-day/shared'
import { screen } from 'expo-router/testing-library'
import { useAccount } from '@/api/account'
import { launchAs, pass, press, standIn, type } from '../../../test/app'

// The phone is in Tokyo, Riverside Studio in London and Lakeshore Boxing in Chicago.

const cards = () =>
  screen
    .queryAllByRole('button', { name: /, \d+ min, / })
    .map(({ props }) => props.accessibilityLabel.split(', ').slice(0, 2).join(' '))
const tile = (label) =>
  Number(screen.getByLabelText(new RegExp(`^${label}: `)).props['aria-label'].split(': ')[1])

/** Jumps the clock, as when a phone wakes, and lets the screen notice. */
async function wakeAt(instant) {
  jest.setSystemTime(new Date(instant))
  await pass(11_000)
}

describe('Today', () => {
  test('shows the day’s totals, and now and next with earlier sessions folded', async () => {
    const olivia = await launchAs('olivia')
    const { sessions } = olivia.get('/today')
    const sum = (figure) => sessions.reduce((total, session) => total + session[figure], 0)
    expect(['Sessions', 'Booked', 'Arrived'].map(tile)).toEqual([9, sum('booked'), sum('arrived')])
    expect(cards().sort()).toEqual([
      'Aerial 19:15',
      'Bouldering Basics 18:00',
      'Vinyasa Flow 18:00',
      'Yin 20:30',
    ])
    await press('5 earlier')
    expect(cards()).toHaveLength(9)
    expect(cards()[0]).toBe('Vinyasa Flow 07:00')
  })

  test('moves with the clock, and points to tomorrow once the day is done', async () => {
    await launchAs('olivia')
    await wakeAt(Date.now() + HOUR + 10 * MINUTE)
    expect(cards()).toEqual(['Aerial 19:15', 'Yin 20:30'])
    await wakeAt('2027-01-06T22:00:00Z')
    expect(screen.getByText('That’s all for today.')).toBeOnTheScreen()
    expect(cards()[0]).toBe('Vinyasa Flow 07:00')
  })

  test.each(['with', 'without'])(
    'rolls over at the business’s midnight %s a signal',
    async (signal) => {
      await launchAs('olivia')
      if (signal === 'without') standIn.fail()
      await wakeAt('2027-01-06T23:59:00Z')
      expect(screen.getByText('Wed 6 Jan · Riverside Studio')).toBeOnTheScreen()
      await pass(MINUTE)
      expect(screen.getByText('Thu 7 Jan · Riverside Studio')).toBeOnTheScreen()
      expect(tile('Arrived')).toBe(0)
      expect(cards()).toHaveLength(9)
    },
  )

  test('keeps the business’s wall times on the 23-hour day when its clocks go forward', async () => {
    jest.setSystemTime(new Date('2027-03-14T06:40:00Z'))
    const jules = standIn.colleague('jules', 'Lakeshore Boxing')
    const activityId = jules.get('/activities').items.find(({ name }) => name === 'Bag Work').id
    const locationId = jules.get('/locations').items[0].id
    for (const start of ['14T01:30', '14T15:00', '14T23:00', '15T00:30'])
      jules.post('/sessions', {
        activityId,
        locationId,
        start: `2027-03-${start}:00`,
        durationMin: 60,
        capacity: 5,
      })
    await launchAs('jules', '/', 'Lakeshore Boxing')
    expect(cards()).toEqual(['Bag Work 01:30', 'Bag Work 15:00', 'Bag Work 23:00'])
    await press(/^Bag Work, 01:30/)
    expect(screen.getByText(/^01:30–03:30/)).toBeOnTheScreen()
    await press('Back')

    standIn.fail()
    await wakeAt('2027-03-15T04:59:00Z')
    expect(screen.getByText(/^Sun 14 Mar/)).toBeOnTheScreen()
    await pass(MINUTE)
    expect(screen.getByText(/^Mon 15 Mar/)).toBeOnTheScreen()
    expect(cards()).toEqual(['Bag Work 00:30'])
  })

  test('filters by location and by “mine”, and closing the filters shows everything again', async () => {
    const marcus = standIn.colleague('marcus')
    const yin = marcus.get('/today').sessions.at(-1)
    marcus.patch(`/sessions/${yin.id}`, { staffIds: [marcus.me.user.id] })
    await launchAs('marcus')
    await press('Filter')
    await press('Studio 1', 'checkbox')
    expect(cards()).toEqual(['Vinyasa Flow 18:00', 'Yin 20:30'])
    await press('Mine', 'checkbox')
    expect(cards()).toEqual(['Yin 20:30'])
    await press('Clear filters')
    expect(cards()).toHaveLength(4)
  })

  test('a short session opens from its group in “Needs you”, and leaves once it is filled', async () => {
    const olivia = await launchAs('olivia')
    await press(/sessions are short/)
    await press('Aerial, 19:15, is 2 short')
    expect(screen.getByText('2 people short of its minimum of 4.')).toBeOnTheScreen()
    await press('Back')
    const sessionId = olivia.get('/today').sessions.find(({ minimum }) => minimum > 0).id
    for (const name of ['Ada One', 'Bo Two'])
      olivia.post('/bookings', { sessionId, customerId: olivia.post('/customers', { name }).id })
    await pass(12_000)
    expect(screen.queryByText('Aerial, 19:15, is 2 short')).toBeNull()
  })

  test('with no signal, someone is found without their accents and checked in from the result', async () => {
    const dana = standIn.colleague('dana')
    const sessionId = dana
      .get('/today')
      .sessions.find(({ start, placesLeft }) => start.includes('T18:00') && placesLeft > 0).id
    dana.post('/bookings', {
      sessionId,
      customerId: dana.post('/customers', { name: 'Renée Müller' }).id,
    })
    await launchAs('dana')
    const before = tile('Arrived')
    standIn.fail()
    await press('Find a booking')
    await type('Name', 'muller ren')
    await press('Check in Renée Müller')
    expect(screen.getByText('In 17:55')).toBeOnTheScreen()
    await press('Back')
    expect(tile('Arrived')).toBe(before + 1)
  })

  test('a slow first load offers Retry after 15 seconds', async () => {
    standIn.delay(60_000, /today/)
    await launchAs('olivia')
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
    await pass(15_000)
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen()
  })
})

describe('Week', () => {
  test('names each business with its zone, and opening a session switches to its business', async () => {
    const priya = await launchAs('priya', '/week')
    expect(screen.getAllByText('Riverside Studio · London time')[0]).toBeOnTheScreen()
    expect(screen.getAllByText('Lakeshore Boxing · Chicago time')[0]).toBeOnTheScreen()
    expect(cards().join()).not.toMatch(/Bag Work|Aerial/)
    await press(/^Live Mobility, 09:00/)
    expect(screen.getByRole('heading', { name: 'Live Mobility' })).toBeOnTheScreen()
    expect(useAccount.getState().businessId).not.toBe(priya.businessId)
  })

  test('can be read with no signal, though it was never opened', async () => {
    await launchAs('olivia')
    standIn.fail()
    await press('Week', /tab|button/)
    expect(screen.getAllByRole('radio')).toHaveLength(7)
    expect(cards()).toContain('Yin 20:30')
  })
})
