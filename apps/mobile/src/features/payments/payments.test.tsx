import * as Clipboard from 'expo-clipboard'
import { fireEvent, screen } from 'expo-router/testing-library'
import { Share } from 'react-native'
import { answerDialog, launchAs, pass, press, standIn, type } from '../../../test/app'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))

const polls = () => standIn.calls.filter((call) => call.startsWith('GET /payment-requests/')).length

async function openRequestFor(customerDetails = {}, login = 'olivia') {
  const customer = standIn
    .colleague('olivia')
    .post('/customers', { name: 'Ana Díaz', ...customerDetails })
  return { customer, staff: await launchAs(login, `/payments/new?customerId=${customer.id}`) }
}

async function askFor(amount) {
  await type('Amount (GBP)', amount)
  await type('Description', 'Mat hire')
  await press('Create link')
}

function customerAnswers(answer) {
  const url = new URL(screen.getByText(/\/c\/pay\//).props.children).pathname
  const headers = { 'content-type': 'application/x-www-form-urlencoded' }
  standIn.request({ method: 'POST', url, headers, payload: `answer=${answer}` })
}

async function flip(label, value) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value)
  await pass()
}

test('the status is read every 3 seconds, through a decline and a lost signal, until it is paid', async () => {
  await openRequestFor()
  await askFor('20')
  expect(await screen.findByText('Pending')).toBeOnTheScreen()
  expect(screen.getByText('Test payment: no money moves')).toBeOnTheScreen()

  customerAnswers('decline')
  await pass(3100)
  expect(screen.getByText('Declined')).toBeOnTheScreen()
  standIn.fail(/payment-requests/)
  await pass(3100)
  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen()
  standIn.heal()
  customerAnswers('approve')
  await pass(3100)
  expect(screen.getByText('Paid')).toBeOnTheScreen()

  await pass()
  const before = polls()
  await pass(10_000)
  expect(polls()).toBe(before)
})

test('an amount outside the limits is explained, and a lost reply makes one request', async () => {
  const { customer, staff } = await openRequestFor()
  await askFor('0.49')
  expect(screen.getByRole('alert')).toHaveTextContent(/£0.50 to £10,000.00/)
  standIn.loseReply(/POST \/payment-requests/)
  await askFor('0.50')
  standIn.heal()
  await pass(20_000)
  await press('Retry')
  expect(await screen.findByText('Pending')).toBeOnTheScreen()
  expect(staff.get(`/customers/${customer.id}`).payments).toMatchObject([{ amountMinor: 50 }])
})

test('choosing a pack fills in its price, and the request can be withdrawn', async () => {
  standIn
    .colleague('olivia')
    .post('/products', { kind: 'pack', name: 'Taster three', priceMinor: 3000, credits: 3 })
  await openRequestFor({ email: 'ana@example.org' })
  await press(/^Pack or pass/)
  await press(/Taster three/, 'radio')
  await press('Send request')
  expect(await screen.findByText('Once paid, they get Taster three.')).toBeOnTheScreen()
  expect(standIn.mail().at(-1)).toMatchObject({
    to: 'ana@example.org',
    subject: expect.stringContaining('£30.00'),
  })

  await press('Withdraw request')
  await answerDialog('Withdraw')
  expect(await screen.findByText('Expired')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull()
})

test('with payments off, an owner is led to the switch and comes back to the form', async () => {
  standIn.colleague('olivia').put('/payment-settings', { enabled: false })
  await openRequestFor()
  await press('Set up payments')
  await flip('Take card payments', true)
  await press('Back')
  expect(await screen.findByLabelText('Amount (GBP)')).toBeOnTheScreen()
})

test('a manager sees the payments switch and can’t change it', async () => {
  await launchAs('marcus', '/setup/payments')
  expect(await screen.findByText('Only an owner can change this.')).toBeOnTheScreen()
  // The iOS switch takes `disabled`, and the Android one `enabled`.
  const { disabled, enabled } = screen.getByLabelText('Take card payments').props
  expect(disabled ?? !enabled).toBe(true)
})

test('the booking link is copied and shared only once it is on', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const { url } = standIn.colleague('marcus').put('/booking-link', { enabled: false })
  await launchAs('marcus', '/setup/booking-link')
  await screen.findByLabelText('Take bookings online')
  expect(screen.queryByText(url)).toBeNull()

  await flip('Take bookings online', true)
  await press('Copy link')
  await press('Share')
  expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen()
  expect([Clipboard.setStringAsync.mock.lastCall[0], share.mock.lastCall[0]]).toEqual([
    url,
    { message: url },
  ])
})
