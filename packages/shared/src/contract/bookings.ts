export const bookingRoutes = {}
