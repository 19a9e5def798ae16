export const issueRoutes = {}
