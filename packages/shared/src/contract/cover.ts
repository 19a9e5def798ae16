export const coverRoutes = {}
