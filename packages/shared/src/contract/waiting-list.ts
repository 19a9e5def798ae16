export const waitingListRoutes = {}
