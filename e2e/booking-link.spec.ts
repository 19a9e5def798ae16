import { openStudio } from '../apps/api/test/callers'
import { startServer } from '../apps/api/test/server-process'
import { startSmtp } from '../apps/api/test/smtp'
import { browserFilming } from './support/camera'
import { button, byRole, expect, field, middayZone, openAs, test, text } from './support/fixtures'

const withMail = test.extend({
  smtp: async ({ browserName: _ }, use) => {
    await using smtp = await startSmtp()
    await use(smtp)
  },
  mailingServer: async ({ smtp }, use) => {
    const server = await startServer({ SMTP_URL: smtp.url })
    await use({ ...server, codeFor: smtp.codeFor })
    await server.stop()
  },
})

withMail(
  'a customer books without JavaScript, and the code in their mail scans green at the door',
  async ({ smtp, mailingServer: server, newPhone }) => {
    const studio = await openStudio(server, { timeZone: middayZone() })
    const session = await studio.addSession()
    const { url } = await studio.owner.put('/booking-link', { enabled: true })

    const customer = await newPhone({
      javaScriptEnabled: false,
      viewport: { width: 320, height: 568 },
    })
    await customer.goto(url)
    await byRole(customer, 'link', /Vinyasa Flow.*10 left/).click()
    await field(customer, 'Your e-mail').fill('ana@example.com')
    await button(customer, 'Send code').click()
    await field(customer, 'Code').fill(await smtp.codeFor('ana@example.com'))
    await button(customer, 'Continue').click()
    await field(customer, 'Full name').fill('Ana Díaz')
    await button(customer, 'Book, and pay £14.00 later').click()
    await expect(text(customer, 'You’re booked.')).toBeVisible()

    const mail = await smtp.mailTo('ana@example.com', 'Booked: Vinyasa Flow')
    expect(mail.text).toContain(customer.url())
    const [picture] = mail.attachments
    expect(mail.html).toContain(`src="cid:${picture.cid}"`)

    await using browser = await browserFilming(picture.content)
    const door = await newPhone({ permissions: ['camera'] }, browser)
    await openAs(door, server, studio.owner, `/sessions/${session.id}`)
    await button(door, 'Scan').click()
    await expect(door.getByRole('alert')).toContainText(/Ana Díaz.*Checked in/)
    await expect
      .poll(async () => (await studio.owner.get(`/sessions/${session.id}`)).arrived)
      .toBe(1)

    await customer.reload()
    await expect(text(customer, 'You’re checked in.')).toBeVisible()
  },
)
