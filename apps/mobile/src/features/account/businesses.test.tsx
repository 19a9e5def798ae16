import { screen } from 'expo-router/testing-library'
import { answerDialog, launch, launchAs, press, standIn, type } from '../../../test/app'

async function signInAsNewcomer() {
  await launch()
  await type('E-mail', 'nina@example.com')
  await press('Send code')
  await type('Code', standIn.mail().at(-1).code)
  await press('Sign in')
  await type('Name', 'Nina New')
  await press('Continue')
}

test('a newcomer gives a name, joins with an invite as it was read out, and lands on Today', async () => {
  const olivia = standIn.colleague('olivia')
  const { code } = olivia.post('/invites', { role: 'frontDesk' })
  await signInAsNewcomer()
  await press(/Join a business/)
  await type('Invite code', `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase())
  await press('Join')
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen()
  expect(olivia.get('/staff').items).toContainEqual(
    expect.objectContaining({ name: 'Nina New', role: 'frontDesk' }),
  )
})

test('leaving a half-filled form asks first', async () => {
  await signInAsNewcomer()
  await press(/Create a business/)
  await type('Business name', 'Nina’s Pilates')
  await press('Back')
  await answerDialog('Keep editing')
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Nina’s Pilates')
})

test('a coach at two businesses switches between them from Today’s header', async () => {
  await launchAs('priya')
  await press(/Riverside Studio/)
  await press(/Lakeshore Boxing/)
  expect(await screen.findByRole('button', { name: /Lakeshore Boxing/ })).toBeOnTheScreen()
  expect(screen.queryByText('Vinyasa Flow')).toBeNull()
})

test('signing out ends the token on the server', async () => {
  const dana = await launchAs('dana', '/account')
  await press('Sign out')
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('')
  expect(() => dana.get('/me')).toThrow(/401/)
})
