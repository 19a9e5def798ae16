/** What a booking's QR code holds. */
export const bookingCode = (bookingId: string) => `booking:${bookingId}`

export const bookingIdIn = (scanned: string) =>
  /^booking:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/.exec(scanned.trim().toLowerCase())?.[1]
