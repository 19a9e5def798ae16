const MB = 1024 * 1024

export const limits = {
  jsonBytes: MB,
  pictureBytes: 15 * MB,
  picturePixels: 50_000_000,
  pictureEdge: 1600,
  issuePhotos: 5,
  importBytes: 20 * MB,
  importRows: 100_000,
  capacity: 2000,
  durationMin: 24 * 60,
  priceMinor: 2_000_000_000,
  repeatYears: 2,
  draftChars: 4000,
  checkInBatch: 100,
  idsInQuery: 100,
  liveWaitSeconds: 10,
} as const
