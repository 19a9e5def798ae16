/** A QR code as a PNG, with the quiet margin that scanners need. */
export async function qrPicture(text: string): Promise<Buffer> {
  const { default: qrcode } = await import('qrcode')
  return qrcode.toBuffer(text, { margin: 4, scale: 8 })
}

export const qrDataUrl = async (text: string) =>
  `data:image/png;base64,${(await qrPicture(text)).toString('base64')}`
