export const qaRoutes = {};
