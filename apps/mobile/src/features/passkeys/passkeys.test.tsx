import { screen } from 'expo-router/testing-library'
import { softwarePasskey } from '../../../../api/test/authenticator'
import { answerDialog, launch, launchAs, press, standIn, type } from '../../../test/app'

/** The native half of react-native-passkeys, or null where a build lacks it. */
let mockNative = null
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) =>
    name === 'ReactNativePasskeys'
      ? mockNative
      : jest.requireActual('expo').requireOptionalNativeModule(name),
}))
jest.mock('react-native-passkeys', () => {
  if (!mockNative) throw new Error('Cannot find native module')
  return {
    isSupported: () => true,
    create: async (options) => mockNative.create(options),
    get: async (options) => mockNative.get(options),
  }
})

test('a build with no passkey module offers only the code', async () => {
  mockNative = null
  await launch()
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull()
})

test('a passkey is added, listed and removed', async () => {
  mockNative = softwarePasskey()
  await launchAs('dana', '/passkeys')
  await press('Add a passkey')
  await type('Name', 'Work phone')
  await press('Continue')
  // The phone is in Tokyo, where the evening of the 6th in UTC is already the 7th.
  expect(await screen.findByText('Added 7 Jan 2027 · Not used yet')).toBeOnTheScreen()
  await press('Remove Work phone')
  await answerDialog('Remove')
  expect(screen.getByText('No passkeys yet')).toBeOnTheScreen()
})

test('backing out of the passkey prompt leaves the code, and trying again signs in', async () => {
  const key = softwarePasskey()
  const dana = standIn.colleague('dana')
  dana.post('/passkeys', { name: 'Phone', credential: key.create(dana.post('/passkeys/options')) })
  mockNative = { get: () => Promise.reject(new Error('UserCancelled')) }
  await launch()
  await type('E-mail', 'dana@example.com')
  await press('Send code')
  await press('Use a passkey')
  expect(screen.getByText('No passkey was used. Try again, or use a code.')).toBeOnTheScreen()

  mockNative = key
  await press('Use a passkey')
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})
