export const pictureRoutes = {}
