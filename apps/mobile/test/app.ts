import { join } from 'node:path'
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library'
import { Alert } from 'react-native'
import { signIn, openBusiness } from '@/api/account'
import { standIn } from './stand-in'

export { standIn }

/** Lets time pass, and everything that was waiting on it finish. */
export const pass = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms))

/** Starts the whole app from what is in storage, as after a kill. */
export async function launch(initialUrl = '/') {
  const app = renderRouter(join(__dirname, '../app'), { initialUrl })
  await pass()
  return app
}

/** Starts the app with a demo user signed in, and gives their calls to the API. */
export async function launchAs(login, initialUrl = '/', businessName = undefined) {
  const person = standIn.colleague(login, businessName)
  await signIn(person.token, person.me)
  await openBusiness(person.businessId)
  await launch(initialUrl)
  return person
}

/** Presses the control with this name on the screen in front. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1))
  await pass()
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await pass()
}

/** Answers the system dialog that is open, and gives its words. */
export async function answerDialog(button) {
  const [title, message, buttons] = Alert.alert.mock.lastCall
  await act(async () => buttons.find(({ text }) => text === button).onPress())
  await pass()
  return `${title} ${message}`
}
