export const bookingLinkRoutes = {}
