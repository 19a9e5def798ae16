import { button, expect, heading, openAs, signInByCode, test, text } from './support/fixtures'

test('a passkey signs in with no code, and once it is removed the code still does', async ({
  server,
  studio,
  page,
}) => {
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('WebAuthn.enable')
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  })
  async function signOut() {
    await page.goto(`${server.url}/account`)
    await button(page, 'Sign out').click()
  }

  await openAs(page, server, studio.owner, '/account')
  await button(page, /^Passkeys/).click()
  await button(page, 'Add a passkey').click()
  await button(page, 'Continue').click()
  await expect(text(page, /Not used yet/)).toBeVisible()

  await signOut()
  await button(page, 'Use a passkey').click()
  await expect(heading(page, 'Today')).toBeVisible()

  await page.goto(`${server.url}/passkeys`)
  await button(page, 'Remove My phone').click()
  await button(page, 'Remove').click()
  await expect(text(page, 'No passkeys yet')).toBeVisible()
  await signOut()
  await button(page, 'Use a passkey').click()
  await expect(text(page, /Use a code instead/)).toBeVisible()
  await signInByCode(page, server, studio.owner.email)
  await expect(heading(page, 'Today')).toBeVisible()
})
