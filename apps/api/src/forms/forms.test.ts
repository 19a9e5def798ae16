import { MINUTE } from '@business-day/shared'
import { expect, test } from 'vitest'
import { useApi } from '../../test/api'
import { FormsService } from './forms.service'
import { renderMarkdown } from './markdown'

const api = useApi()

async function studioWithForm(more = {}) {
  const studio = await api.openStudio()
  const { owner, business } = studio
  const template = await owner.post('/form-templates', {
    title: 'Waiver',
    body: 'I **agree**.',
    ...more,
  })
  const ana = await studio.addCustomer()
  return {
    ...studio,
    template,
    ana,
    send: () => owner.post('/form-requests', { customerId: ana.id, templateId: template.id }),
    edit: (changes) => owner.patch(`/form-templates/${template.id}`, changes),
    sign: (id, signature) =>
      api.app.get(FormsService).sign({ ...business, businessId: business.id }, id, signature),
    unsigned: async () => (await owner.get('/form-requests')).items,
  }
}

test('markdown becomes HTML in which markup, scripts and pictures stay text', async () => {
  expect(await renderMarkdown('# Terms\n\n- **bold** [site](https://example.com)')).toBe(
    '<h1>Terms</h1>\n<ul>\n<li><strong>bold</strong> <a href="https://example.com">site</a></li>\n</ul>\n',
  )
  const html = await renderMarkdown(
    '<script>alert(1)</script> <img src=x onerror=alert(1)> [a](javascript:alert(1)) [b](data:text/html,x) ![c](//example.com/c.png)',
  )
  expect(html.match(/<[^>]*>/g)).toEqual(['<p>', '</p>'])
})

test('signing keeps the typed name, the time and the text as signed, whatever happens later', async () => {
  const { owner, send, sign, edit, unsigned } = await studioWithForm()
  const { id } = await send()
  api.clock.advance(10 * MINUTE)
  await sign(id, { name: 'Ana M. Díaz' })
  api.clock.advance(10 * MINUTE)
  await edit({ title: 'New terms', body: 'Something else.' })
  await sign(id, { name: 'Somebody else' })

  expect(await owner.get(`/form-requests/${id}`)).toMatchObject({
    status: 'signed',
    signedName: 'Ana M. Díaz',
    signedAt: '2027-01-06T18:05:00+00:00',
    title: 'Waiver',
    html: '<p>I <strong>agree</strong>.</p>\n',
  })
  expect(await unsigned()).toEqual([])
  expect((await owner.send('DELETE', `/form-requests/${id}`)).body.code).toBe('alreadySigned')
})

test('nobody signs text that changed while they were reading it', async () => {
  const { owner, send, sign, edit } = await studioWithForm()
  const { id, revision } = await owner.get(`/form-requests/${(await send()).id}`)
  await edit({ body: 'I also give up my bicycle.' })
  await expect(sign(id, { name: 'Ana', revision })).rejects.toMatchObject({ code: 'formChanged' })
})

test('sending a waiting form again, even twice at once, makes no second request', async () => {
  const { send, unsigned } = await studioWithForm()
  await Promise.all([send(), send()])
  expect(await unsigned()).toMatchObject([{ title: 'Waiver', customerName: 'Ana Díaz' }])
})

test('a required form goes with the first booking only, and others don’t', async () => {
  const { owner, ana, addSession, book, unsigned } = await studioWithForm({ required: true })
  await owner.post('/form-templates', { title: 'Optional', body: 'Text' })
  const old = await owner.post('/form-templates', { title: 'Old', body: 'Text', required: true })
  await owner.patch(`/form-templates/${old.id}`, { active: false })

  await book(await addSession(), ana)
  const waiting = await unsigned()
  expect(waiting).toMatchObject([{ title: 'Waiver' }])
  await owner.delete(`/form-requests/${waiting[0].id}`)
  await book(await addSession({ inMinutes: 120 }), ana)
  expect(await unsigned()).toEqual([])
})

test('a roster gets a new version when a form is sent, renamed, withdrawn or signed', async () => {
  const { owner, ana, addSession, book, send, sign, edit } = await studioWithForm()
  const session = await addSession()
  await book(session, ana)
  let seen = (await owner.get(`/sessions/${session.id}`)).version
  async function expectFlags(unsignedForms) {
    const { version, roster } = await owner.get(`/sessions/${session.id}`)
    expect(version).toBeGreaterThan(seen)
    expect(roster).toMatchObject([{ unsignedForms }])
    seen = version
  }

  const { id } = await send()
  await expectFlags(['Waiver'])
  await edit({ title: 'Terms' })
  await expectFlags(['Terms'])
  await owner.delete(`/form-requests/${id}`)
  await expectFlags([])
  const again = await send()
  await expectFlags(['Terms'])
  await sign(again.id, { name: 'Ana' })
  await expectFlags([])
})

test('an archived form can’t be sent', async () => {
  const { send, edit } = await studioWithForm()
  await edit({ active: false })
  await expect(send()).rejects.toThrow(/409.*archived/)
})
