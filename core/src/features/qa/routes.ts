import { bugRoutes } from './bugRoutes';
import { testCaseRoutes } from './testCaseRoutes';
import { testRunRoutes } from './testRunRoutes';

export const qaRoutes = { ...bugRoutes, ...testCaseRoutes, ...testRunRoutes };
