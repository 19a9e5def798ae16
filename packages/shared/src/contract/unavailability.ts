export const unavailabilityRoutes = {}
