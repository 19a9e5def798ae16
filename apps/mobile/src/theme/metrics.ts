export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }

export const radius = { field: 12, card: 16, header: 20, pill: 999 }

/** The least that a thumb can hit. */
export const touch = 44

/** Keeps content a centred column on a tablet or desktop. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const
