export const releaseRoutes = {};
