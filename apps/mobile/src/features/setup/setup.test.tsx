import { ImageManipulator } from 'expo-image-manipulator'
import * as Picker from 'expo-image-picker'
import { screen } from 'expo-router/testing-library'
import { Share } from 'react-native'
import { openMembership, useAccount } from '@/api/account'
import { answerDialog, launchAs, pass, press, standIn, type } from '../../../test/app'

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}))

const onePixel = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
)
const picked = (...sizes) => ({
  assets: sizes.map(([width, height]) => ({
    uri: `file:///${width}x${height}.heic`,
    width,
    height,
    mimeType: 'image/heic',
  })),
})
let resizes

beforeEach(() => {
  resizes = []
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  Picker.launchCameraAsync.mockResolvedValue(picked([3024, 4032]))
  Picker.launchImageLibraryAsync.mockResolvedValue(picked([800, 600]))
  // Only what the manipulator saves has bytes, so an upload of the original fails.
  ImageManipulator.manipulate.mockImplementation((original) => ({
    resize: (size) => resizes.push(size),
    release() {},
    renderAsync: async () => ({
      release() {},
      async saveAsync({ format }) {
        const uri = `${original}.${format}`
        standIn.files.set(uri, onePixel)
        return { uri }
      },
    }),
  }))
})

const openBusiness = () => openMembership(useAccount.getState())?.business

describe('issues', () => {
  test('photos from the camera and library are shrunk, sent once through a lost reply, and shown', async () => {
    const priya = await launchAs('priya', '/issues/new')
    await type('Title', 'Cracked mirror')
    await press('Camera')
    Picker.launchImageLibraryAsync.mockResolvedValue(
      picked([4000, 3000], [800, 600], [801, 600], [802, 600]),
    )
    await press('Library')
    expect(Picker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ selectionLimit: 4 }),
    )
    expect(resizes).toEqual([{ height: 1600 }, { width: 1600 }])
    expect(screen.queryByRole('button', { name: 'Library' })).toBeNull()

    await press('Remove photo 5')
    standIn.loseReply(/POST \/issues/)
    await press('Report')
    standIn.heal()
    await pass(30_000)
    await press('Retry')
    expect((await screen.findByLabelText('Photo 4')).props.source.uri).toMatch(
      /^data:image\/jpeg;base64,\/9j\//,
    )
    expect(
      priya.get('/issues').items.filter(({ title }) => title === 'Cracked mirror'),
    ).toMatchObject([{ photoUrls: { length: 4 } }])

    await press('Start work')
    expect(screen.getByText('In progress')).toBeOnTheScreen()
  })

  test('a report isn’t sent without a photo that is still loading', async () => {
    Picker.launchImageLibraryAsync.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 5000, picked([800, 600]))),
    )
    const priya = await launchAs('priya', '/issues/new')
    await type('Title', 'Cracked mirror')
    await press('Library')
    await press('Report')
    expect(screen.getByRole('alert')).toHaveTextContent(/still loading/)
    await pass(5000)
    await press('Report')
    expect(priya.get('/issues').items[0]).toMatchObject({
      title: 'Cracked mirror',
      photoUrls: { length: 1 },
    })
  })

  test('a denied camera is explained, with Settings and the library still on offer', async () => {
    Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
    await launchAs('priya', '/issues/new')
    await press('Camera')
    expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen()
    await press('Library')
    expect(screen.getByLabelText('Chosen photo 1')).toBeOnTheScreen()
  })

  test('an instructor can read a colleague’s issue but not change it', async () => {
    standIn.colleague('marcus').post('/issues', { title: 'Door sticks' })
    await launchAs('priya', '/issues')
    await press(/Door sticks/)
    expect(screen.getByRole('heading', { name: 'Door sticks' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull()
  })
})

describe('setup', () => {
  test('a role without Setup is turned away from any address under it', async () => {
    await launchAs('priya', '/setup/activities/new')
    expect(screen.getByText('Only owners and managers can open this')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Name')).toBeNull()
  })

  test('a second draft replaces the first, and a failed picture doesn’t save the activity twice', async () => {
    const marcus = await launchAs('marcus', '/setup/activities/new')
    for (const words of ['Barre, 45 min, £9', 'Hot barre, 1h15']) {
      await press('Describe it')
      await type('In your own words', words)
      await press('Make a draft')
    }
    expect(screen.getByText(/didn’t settle the price/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Price (GBP)')).toHaveDisplayValue('')

    await type('Price (GBP)', '12.50')
    await press('Library')
    standIn.refuse(413, 'Too large.', /picture/)
    await press('Save')
    standIn.heal()
    await press('Save')
    expect(marcus.get('/activities').items.filter(({ name }) => /barre/i.test(name))).toMatchObject(
      [{ name: 'Hot barre', durationMin: 75, priceMinor: 1250, pictureUrl: expect.any(String) }],
    )
  })

  test('a saved colour and logo are the app’s at once', async () => {
    await launchAs('marcus', '/setup/branding')
    await press('Forest', 'radio')
    await press('Library')
    await press('Save')
    expect(openBusiness()).toMatchObject({ brandColor: '#17552F', logoUrl: expect.any(String) })
  })

  test('a manager shares and revokes an invite, and removes an instructor', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
    const marcus = await launchAs('marcus', '/setup/staff')
    await press('Invite someone')
    expect(screen.queryByRole('radio', { name: 'Manager' })).toBeNull()
    await press('Front desk', 'radio')
    await press('Make a code')
    await press('Share')
    const [{ code, role }] = marcus.get('/invites').items
    expect([role, share.mock.lastCall[0].message]).toEqual([
      'frontDesk',
      expect.stringContaining(code),
    ])
    await press('Revoke')
    expect(screen.queryByText(code)).toBeNull()

    await press(/Priya/)
    await press('Remove from staff')
    await answerDialog('Remove')
    expect(marcus.get('/staff').items.filter(({ name }) => /Priya/.test(name))).toEqual([])
  })

  test('someone who leaves one business lands on Today at their other', async () => {
    await launchAs('priya', '/account')
    await press('Leave Riverside Studio')
    await answerDialog('Leave')
    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen()
    expect(openBusiness().name).not.toBe('Riverside Studio')
  })

  test('billing says that it is local, and restores what was bought', async () => {
    await launchAs('olivia', '/setup/billing')
    expect(screen.getByText(/Billing is local/)).toBeOnTheScreen()
    await press('Restore purchase')
    expect(screen.getByText('There is no purchase to restore')).toBeOnTheScreen()
    await press('Choose yearly')
    await press('Restore purchase')
    expect(screen.getByText('Yearly')).toBeOnTheScreen()
    expect(screen.getByText('You are on the yearly plan')).toBeOnTheScreen()
  })

  test('a new time zone is made only once its effect is accepted', async () => {
    await launchAs('olivia', '/setup/business')
    await press(/^Time zone: /)
    await type('Search', 'Paris')
    await press(/Paris/, 'radio')
    await press('Save')
    expect(await answerDialog('Cancel')).toMatch(/clock times follow the new zone/)
    expect(openBusiness().timeZone).toBe('Europe/London')
    await press('Save')
    await answerDialog('Change')
    expect(openBusiness().timeZone).toBe('Europe/Paris')
  })

  test('an owner deletes the business only by typing its name', async () => {
    const olivia = await launchAs('olivia', '/setup/delete')
    await type('Business name', 'Riverside')
    await press('Delete for good')
    expect(screen.getByRole('alert')).toHaveTextContent(/Type “Riverside Studio”/)
    await type('Business name', 'Riverside Studio')
    await press('Delete for good')
    expect(olivia.get('/me').memberships.map(({ business }) => business.name)).not.toContain(
      'Riverside Studio',
    )
    expect(openBusiness()?.name).not.toBe('Riverside Studio')
    expect(screen.queryByRole('button', { name: 'Delete for good' })).toBeNull()
  })
})
