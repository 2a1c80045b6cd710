export const activityRoutes = {};
