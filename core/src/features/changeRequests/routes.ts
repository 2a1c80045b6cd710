export const changeRequestRoutes = {};
