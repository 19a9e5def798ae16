export const productRoutes = {}
