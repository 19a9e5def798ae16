import { getDocumentAsync } from 'expo-document-picker'
import { router } from 'expo-router'
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { shareAsync } from 'expo-sharing'
import { answerDialog, launchAs, pass, press, standIn, type } from '../../../test/app'

const mockWritten = new Map()
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder, name) {
    this.uri = `${folder}/${name}`
    this.write = (bytes) => mockWritten.set(this.uri, Buffer.from(bytes).toString())
  },
}))

const SEARCH = 'Search by name, e-mail or phone'
const idOf = (name) =>
  standIn.colleague('olivia').get(`/customers?q=${encodeURIComponent(name)}`).items[0].id

describe('customers', () => {
  test('search finds a name without its accent, and offers to add one it can’t find', async () => {
    await launchAs('olivia', '/customers')
    await screen.findByText('Ben Okafor')
    await type(SEARCH, 'diaz')
    await waitFor(() => expect(screen.queryByText('Ben Okafor')).not.toBeOnTheScreen())
    expect(screen.getByText('Ana Díaz')).toBeOnTheScreen()

    await type(SEARCH, 'Zed Newman')
    await pass(300)
    await press('Add a customer')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zed Newman')
  })

  test('a shared e-mail is warned of but saved, and a bad phone is shown beside its field', async () => {
    const olivia = await launchAs('olivia', '/customers/new')
    await type('Name', 'Little Okafor')
    await type('E-mail (optional)', 'ben.okafor@example.com')
    await type('Phone (optional)', '0740')
    await pass(300)
    expect(await screen.findByText(/^Already a customer\?/)).toBeOnTheScreen()
    await press('Save')
    expect(screen.getByText(/^Enter a whole phone number/)).toBeOnTheScreen()

    await type('Phone (optional)', '')
    await press('Save')
    expect(await screen.findByRole('heading', { name: 'Little Okafor' })).toBeOnTheScreen()
    expect(olivia.get('/customers?q=ben.okafor').items).toHaveLength(2)
  })

  test('a search that can’t reach the server offers Retry', async () => {
    standIn.fail(/GET \/customers/)
    await launchAs('olivia', '/customers')
    await screen.findByText('Couldn’t load this')
    standIn.heal()
    await press('Retry')
    expect(await screen.findByText('Ana Díaz')).toBeOnTheScreen()
  })

  test('the front desk can move a visit from the detail, but can’t delete', async () => {
    await launchAs('dana', `/customers/${idOf('Ana Díaz')}`)
    await screen.findByText('Packs & passes')
    expect(screen.queryByRole('button', { name: 'Delete customer' })).toBeNull()
    const { upcoming } = standIn.colleague('olivia').get(`/customers/${idOf('Ana Díaz')}`)
    const { bookingId, start } = upcoming.at(-1)
    await press(new RegExp(`${Number(start.slice(8, 10))} Jan, ${start.slice(11, 16)}`))
    await press('Move booking')
    expect(screen).toHavePathname(`/bookings/${bookingId}/move`)
  })
})

describe('forms', () => {
  test('a new form is previewed as the customer will see it, then saved as required', async () => {
    const olivia = await launchAs('olivia', '/setup/forms/new')
    await type('Title', 'Photos')
    await type('Text', '# Consent\n\nWe take **photos** <b>here</b>.')
    await press('Preview')
    expect(await screen.findByText('Consent')).toBeOnTheScreen()
    expect(screen.getByText('We take photos <b>here</b>.')).toBeOnTheScreen()
    await press('Close')
    fireEvent(screen.getByLabelText('Required'), 'valueChange', true)
    await press('Save')
    expect(olivia.get('/form-templates').items).toContainEqual(
      expect.objectContaining({ title: 'Photos', required: true }),
    )
  })

  test('a sent form shows its link, and leaves the unsigned list when withdrawn', async () => {
    await launchAs('olivia', `/customers/${idOf('Ana Díaz')}`)
    await press('Send a form')
    await press('Send Waiver')
    expect(await screen.findByText(/\/c\/form\//)).toBeOnTheScreen()
    await press('Close')

    act(() => router.push('/forms'))
    await press(/Ana Díaz/)
    await press('Withdraw form')
    await answerDialog('Withdraw')
    expect(screen.queryByRole('button', { name: /Ana Díaz/ })).toBeNull()
    expect(screen.getByRole('button', { name: /Ben Okafor/ })).toBeOnTheScreen()
  })
})

describe('import and export', () => {
  async function chooseFile(bytes) {
    standIn.files.set('file:///list.csv', bytes)
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'file:///list.csv', name: 'list.csv', size: bytes.length }],
    })
    await press('Choose a file')
  }

  test('a file that isn’t UTF-8 says how to save it', async () => {
    await launchAs('olivia', '/setup/import')
    await chooseFile(Buffer.from('Name\nZoë', 'latin1'))
    expect(screen.getByText(/Save As, then “CSV UTF-8”/)).toBeOnTheScreen()
  })

  test('a date that reads two ways holds the import until its order is chosen', async () => {
    await launchAs('olivia', '/setup/import')
    await chooseFile(Buffer.from('Name,Credits,Expires\nZoë Marín,4,02/04/2027'))
    expect(screen.getByText(/could be 2 Apr 2027 or 4 Feb 2027/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled()

    await press('Month first', 'radio')
    expect(screen.getByText(/4 credits left · until 4 Feb 2027/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Import 1 customer' })).toBeEnabled()
  })

  test('an export is written to a file and handed to the share sheet', async () => {
    await launchAs('olivia', '/setup/import')
    await press('Export customers')
    expect(mockWritten.get(shareAsync.mock.lastCall[0])).toContain('Ana Díaz,ana.diaz@example.com')
  })
})
