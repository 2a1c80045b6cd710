import account from './account.json';
import activity from './activity.json';
import assistant from './assistant.json';
import builds from './builds.json';
import burndown from './burndown.json';
import calendar from './calendar.json';
import changeRequests from './changeRequests.json';
import common from './common.json';
import designs from './designs.json';
import digest from './digest.json';
import docs from './docs.json';
import events from './events.json';
import focus from './focus.json';
import history from './history.json';
import imports from './imports.json';
import notifications from './notifications.json';
import offline from './offline.json';
import projects from './projects.json';
import qa from './qa.json';
import releases from './releases.json';
import reviews from './reviews.json';
import settings from './settings.json';
import spend from './spend.json';
import sprints from './sprints.json';
import tasks from './tasks.json';
import team from './team.json';
import threads from './threads.json';
import today from './today.json';

export const en = {
  account,
  activity,
  assistant,
  builds,
  burndown,
  calendar,
  changeRequests,
  common,
  designs,
  digest,
  docs,
  events,
  focus,
  history,
  imports,
  notifications,
  offline,
  projects,
  qa,
  releases,
  reviews,
  settings,
  spend,
  sprints,
  tasks,
  team,
  threads,
  today,
};
