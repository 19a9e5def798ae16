export const liveRoutes = {}
