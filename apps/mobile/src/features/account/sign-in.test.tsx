import { screen } from 'expo-router/testing-library'
import * as SecureStore from 'expo-secure-store'
import { launch, pass, press, standIn, type } from '../../../test/app'

async function askForCode(email) {
  await launch()
  await type('E-mail', email)
  await press('Send code')
}

test('the mailed code signs a manager in, and the token goes to the secure store', async () => {
  await askForCode(' Marcus@Example.com')
  await type('Code', standIn.mail().at(-1).code)
  await press('Sign in')
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen()
  expect(await SecureStore.getItemAsync('token')).toHaveLength(43)
})

test('a wrong code is explained beside its field', async () => {
  await askForCode('marcus@example.com')
  await type('Code', standIn.mail().at(-1).code === '000000' ? '111111' : '000000')
  await press('Sign in')
  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/)
})

test('a slow call shows a spinner, then Retry after 15 seconds, keeping what was typed', async () => {
  standIn.delay(60_000)
  await askForCode('marcus@example.com')
  await pass(14_000)
  expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy()
  await pass(1000)
  standIn.heal()
  await press('Retry')
  expect(screen.getByText(/sent a 6-digit code to marcus@example.com/)).toBeOnTheScreen()
})
