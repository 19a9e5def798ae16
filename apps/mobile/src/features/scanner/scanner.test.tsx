import { bookingCode } from '@business-day/shared'
import { Camera } from 'expo-camera'
import * as Haptics from 'expo-haptics'
import { act, screen } from 'expo-router/testing-library'
import { AppState, Linking } from 'react-native'
import { launchAs, pass, press, standIn } from '../../../test/app'

jest.mock('expo-camera', () => {
  const { View } = require('react-native')
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  }
})

const allowCamera = (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted })
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted })
}

beforeEach(() => allowCamera(true))

function rosterOf(activityName, clock) {
  const { items } = standIn.colleague('marcus').get('/rosters')
  const session = items.find(
    (one) => one.activityName === activityName && one.start.startsWith(`2027-01-06T${clock}`),
  )
  return { ...session, toCome: session.roster.filter(({ status }) => status === 'booked') }
}

async function holdUp(code, frames = 1) {
  for (let frame = 0; frame < frames; frame++) {
    await act(async () => screen.getByTestId('camera').props.onBarcodeScanned({ data: code }))
    await pass(300)
  }
}

const eventsFor = ({ bookingId }) =>
  standIn.sql('select kind from check_in_events where booking_id = $1', [bookingId])

test('30 sightings of a code make one check-in and stay green; shown again later it is “Already in”', async () => {
  const buzz = jest.spyOn(Haptics, 'notificationAsync').mockResolvedValue()
  const { id, toCome, arrived, booked } = rosterOf('Vinyasa Flow', '18:00')
  const [person] = toCome
  await launchAs('dana', `/scan?sessionId=${id}`)
  await holdUp(bookingCode(person.bookingId), 30)
  expect(screen.getByText(person.name)).toBeOnTheScreen()
  expect(screen.getByText(`${arrived + 1} of ${booked} in`)).toBeOnTheScreen()
  expect(buzz.mock.calls).toEqual([['success']])
  expect(eventsFor(person)).toHaveLength(1)

  await pass(5000)
  expect(screen.queryByText(person.name)).toBeNull()
  await holdUp(bookingCode(person.bookingId))
  expect(screen.getByText(`${person.name} is already in since 17:55`)).toBeOnTheScreen()
  expect(eventsFor(person)).toHaveLength(1)
})

test('another session’s code is red, changes nothing and offers that session', async () => {
  const [person] = rosterOf('Bouldering Basics', '18:00').toCome
  await launchAs('dana', `/scan?sessionId=${rosterOf('Vinyasa Flow', '18:00').id}`)
  await holdUp(bookingCode(person.bookingId))
  expect(screen.getByText('Wrong session')).toBeOnTheScreen()
  expect(eventsFor(person)).toEqual([])
  await press('Open that session')
  expect(await screen.findByRole('heading', { name: 'Bouldering Basics' })).toBeOnTheScreen()
})

test('opened from Today with no signal, it finds the session itself and gives each reason for a red', async () => {
  const [person] = rosterOf('Bouldering Basics', '18:00').toCome
  const reds = {
    'Too early': bookingCode(rosterOf('Yin', '20:30').toCome[0].bookingId),
    'Not one of our codes': 'https://example.com/menu',
    'Can’t check this code offline': bookingCode('7c9e6679-7425-40de-944b-e07fc1f90ae7'),
  }
  await launchAs('dana')
  await pass(1000)
  standIn.fail()
  await press(/^Scan/)
  await holdUp(bookingCode(person.bookingId))
  expect(screen.getByText('Checked in to Bouldering Basics, 18:00')).toBeOnTheScreen()
  expect(screen.getByText(/open · Offline · 1 waiting/)).toBeOnTheScreen()
  for (const [title, code] of Object.entries(reds)) {
    await holdUp(code)
    expect(screen.getByText(title)).toBeOnTheScreen()
  }
  await press('Turn torch on')
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true)
})

test('a denied camera is explained with Settings and search, and starts on coming back allowed', async () => {
  allowCamera(false)
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  AppState.addEventListener.mockClear()
  await launchAs('dana', '/scan')
  expect(screen.getByText(/needs the camera to read booking codes/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Search by name' })).toBeOnTheScreen()
  await press('Open Settings')
  expect(openSettings).toHaveBeenCalled()

  allowCamera(true)
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, changed]) => changed('active')),
  )
  expect(await screen.findByTestId('camera')).toBeOnTheScreen()
})
