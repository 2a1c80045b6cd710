import type { ItemType } from '@cockpit/core/schemas/fields';
import { router, type Href } from 'expo-router';

export type Room = 'changes' | 'designs' | 'docs' | 'builds' | 'qa' | 'releases' | 'thread';

/** The address of every screen that one feature opens for another. */
export const links = {
  signIn: '/sign-in',
  teamSetup: '/team-setup',
  today: '/',
  projects: '/projects',
  activity: '/activity',
  settings: '/settings',
  outbox: '/outbox',
  agenda: '/agenda',
  room: (projectId: string, room: Room): Href => `/project/${projectId}/${room}`,
  newSprint: (projectId?: string): Href => (projectId ? `/sprint/new?projectId=${projectId}` : '/sprint/new'),
  teamWork: (projectId?: string): Href => (projectId ? `/team-work?projectId=${projectId}` : '/team-work'),
  sprintEditor: (sprintId: string): Href => `/sprint/${sprintId}/edit`,
  board: (sprintId: string): Href => `/sprint/${sprintId}/board`,
  ledger: (sprintId: string): Href => `/sprint/${sprintId}/ledger`,
  importTasks: (sprintId: string): Href => `/sprint/${sprintId}/import`,
} as const;

const itemPaths: Record<Exclude<ItemType, 'spend' | 'event'>, string> = {
  project: 'project',
  sprint: 'sprint',
  task: 'task',
  change_request: 'change',
  build: 'build',
  release: 'release',
  design: 'design',
  doc: 'doc',
  bug: 'bug',
  test_case: 'test-case',
  test_run: 'test-run',
};

/** A spend entry opens its sprint's ledger, and an event opens the agenda. */
export function itemLink(type: ItemType, id: string, sprintId?: string | null): Href {
  if (type === 'spend') return sprintId ? links.ledger(sprintId) : links.today;
  return type === 'event' ? links.agenda : `/${itemPaths[type]}/${id}`;
}

export function openItem(type: ItemType, id: string, sprintId?: string | null): void {
  router.push(itemLink(type, id, sprintId));
}

/** A screen that was opened from a link has nothing behind it, so it goes to `parent`. */
export function goBack(parent: Href = links.today): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
