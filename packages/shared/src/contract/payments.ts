export const paymentRoutes = {}
