export const docRoutes = {};
