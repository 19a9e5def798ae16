/** Many desktop browsers have no share sheet. */
export const canShareLinks = 'share' in navigator

export async function shareLink(url: string): Promise<void> {
  await navigator.share({ url }).catch((error: Error) => {
    // Closing the sheet is reported as a failure.
    if (error.name !== 'AbortError') throw error
  })
}

/** A browser saves the picture. */
export async function sharePng(dataUrl: string, name: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: dataUrl, download: name }).click()
}
