export const customerFileRoutes = {}
