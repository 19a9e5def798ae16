import { expect, test } from 'vitest'
import { useApi } from '../../test/api'

const api = useApi()

const DAY_MIN = 24 * 60

test.for(['owner', 'manager', 'frontDesk', 'instructor'])(
  'a week as %s in one business and instructor in another shows what each role may see',
  async (role) => {
    const london = await api.openStudio({ name: 'London' })
    const tokyo = await api.openStudio({ name: 'Tokyo', timeZone: 'Asia/Tokyo', currency: 'JPY' })
    const sam = await london.hire(role)
    await sam.post('/invites/accept', await tokyo.owner.post('/invites', { role: 'instructor' }))
    const staffIds = [sam.userId]
    const colleagues = await london.addSession()
    const inTokyo = await tokyo.addSession({ staffIds, inMinutes: DAY_MIN })
    const lastDay = await london.addSession({ staffIds, start: '2027-01-12T23:00' })
    await london.addSession({ staffIds, start: '2027-01-13T00:00' })
    await tokyo.addSession()

    const { dates, sessions } = await sam.get('/week')
    // It is already the 7th in Tokyo.
    expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-01-06', '2027-01-13', 8])
    expect(sessions).toMatchObject([
      ...(role === 'instructor' ? [] : [{ id: colleagues.id }]),
      {
        id: inTokyo.id,
        businessName: 'Tokyo',
        start: expect.stringMatching(/^2027-01-08T02:55.*\+09:00$/),
      },
      { id: lastDay.id, businessName: 'London' },
    ])

    await london.owner.delete(`/staff/${sam.userId}`)
    expect(await sam.get('/week')).toMatchObject({
      businesses: [{ name: 'Tokyo' }],
      sessions: [{ id: inTokyo.id }],
    })
  },
)

test('someone with no business has an empty week', async () => {
  expect(await (await api.signIn()).get('/week')).toEqual({
    dates: [],
    businesses: [],
    sessions: [],
  })
})
