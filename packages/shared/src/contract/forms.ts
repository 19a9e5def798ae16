export const formRoutes = {}
