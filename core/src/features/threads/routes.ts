export const threadRoutes = {};
