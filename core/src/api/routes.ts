import type * as z from 'zod';
import { accountRoutes } from '../features/accounts/routes';
import { activityRoutes } from '../features/activity/routes';
import { assistantRoutes } from '../features/assistant/routes';
import { buildRoutes } from '../features/builds/routes';
import { changeRequestRoutes } from '../features/changeRequests/routes';
import { designRoutes } from '../features/designs/routes';
import { docRoutes } from '../features/docs/routes';
import { eventRoutes } from '../features/events/routes';
import { focusRoutes } from '../features/focus/routes';
import { historyRoutes } from '../features/history/routes';
import { importRoutes } from '../features/imports/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { projectRoutes } from '../features/projects/routes';
import { qaRoutes } from '../features/qa/routes';
import { releaseRoutes } from '../features/releases/routes';
import { spendRoutes } from '../features/spend/routes';
import { sprintRoutes } from '../features/sprints/routes';
import { taskRoutes } from '../features/tasks/routes';
import { teamRoutes } from '../features/teams/routes';
import { threadRoutes } from '../features/threads/routes';
import { todayRoutes } from '../features/today/routes';
import type { Route } from './route';

/** The route table. The server and the stand-in both serve it, and the app takes its types from it. */
export const routes = {
  ...accountRoutes,
  ...activityRoutes,
  ...assistantRoutes,
  ...buildRoutes,
  ...changeRequestRoutes,
  ...designRoutes,
  ...docRoutes,
  ...eventRoutes,
  ...focusRoutes,
  ...historyRoutes,
  ...importRoutes,
  ...notificationRoutes,
  ...projectRoutes,
  ...qaRoutes,
  ...releaseRoutes,
  ...spendRoutes,
  ...sprintRoutes,
  ...taskRoutes,
  ...teamRoutes,
  ...threadRoutes,
  ...todayRoutes,
};

export type RouteKey = keyof typeof routes;
export type ReadKey = RouteKey & `GET ${string}`;
export type WriteKey = Exclude<RouteKey, ReadKey>;
export type InputOf<Key extends RouteKey> = z.input<(typeof routes)[Key]['input']>;
export type OutputOf<Key extends RouteKey> = Awaited<ReturnType<(typeof routes)[Key]['run']>>;

export const routeTable: ReadonlyMap<string, Route> = new Map(Object.entries(routes) as [string, Route][]);
