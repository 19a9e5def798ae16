import which from 'which'

export const chromiumLaunch = (...args: string[]) => ({
  executablePath: process.env.CHROMIUM ?? which.sync('chromium'),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    ...args,
  ],
})

/** A phone whose own zone is far from every business in the tests. */
export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Asia/Tokyo',
}
