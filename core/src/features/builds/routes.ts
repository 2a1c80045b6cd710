export const buildRoutes = {};
