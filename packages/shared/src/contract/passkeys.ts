export const passkeyRoutes = {}
