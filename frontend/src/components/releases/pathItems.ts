import { openBugStatuses } from '@cockpit/core/rules/bugs';
import { buildLabel } from '@cockpit/core/rules/builds';
import { isBlockingBug, isBuildReady, type ReleaseGate } from '@cockpit/core/rules/releaseReadiness';
import type { ItemType } from '@cockpit/core/schemas/fields';
import type { ReleasePath } from '@cockpit/core/schemas/releases';
import { pointsBadge } from '@/components/changeRequests/badges';
import type { IconName } from '@/components/ui';
import { t } from '@/lib/i18n';

export type PathStep = 'idea' | ReleaseGate;

export interface PathItem {
  type: ItemType;
  id: string;
  title: string;
  detail: string;
  /** `holding` keeps the release from being ready, and `aside` counts neither way. */
  standing: 'holding' | 'done' | 'aside';
  icon?: IconName;
}

const joined = (...parts: string[]): string => parts.join(' · ');

const builders: Record<PathStep, (path: ReleasePath) => PathItem[]> = {
  idea: ({ docs, designs }) => [
    ...docs.map(({ id, title, kind }): PathItem => ({
      type: 'doc',
      id,
      title,
      detail: t(`docs.kinds.${kind}`),
      standing: 'aside',
      icon: 'document-text',
    })),
    ...designs.map(({ id, title }): PathItem => ({
      type: 'design',
      id,
      title,
      detail: t('designs.design'),
      standing: 'aside',
      icon: 'color-palette',
    })),
  ],
  scope: ({ changeRequests }) =>
    changeRequests.map(({ id, title, state, pointsDelta }) => ({
      type: 'change_request',
      id,
      title,
      detail: joined(t(`releases.path.change.${state}`), pointsBadge(pointsDelta).text),
      standing: state === 'proposed' ? 'holding' : state === 'approved' ? 'done' : 'aside',
    })),
  work: ({ tasks }) =>
    tasks.map(({ id, title, status, points, blockedReason }) => ({
      type: 'task',
      id,
      title,
      detail: joined(
        blockedReason ? t('tasks.blocked.because', { reason: blockedReason }) : t(`tasks.status.${status}`),
        t('common.points', { count: points }),
      ),
      standing: status === 'done' ? 'done' : 'holding',
    })),
  builds: ({ builds }) =>
    builds.map((build) => ({
      type: 'build',
      id: build.id,
      title: buildLabel(build),
      detail: joined(
        t(`builds.statuses.${build.status}`),
        t(build.signed ? 'builds.signed' : 'builds.unsigned'),
      ),
      standing: isBuildReady(build) ? 'done' : 'holding',
    })),
  bugs: ({ bugs }) =>
    bugs.map((bug) => ({
      type: 'bug',
      id: bug.id,
      title: bug.title,
      detail: joined(t(`qa.severities.${bug.severity}`), t(`qa.statuses.${bug.status}`)),
      standing: isBlockingBug(bug) ? 'holding' : openBugStatuses.includes(bug.status) ? 'aside' : 'done',
    })),
};

/** What a step lists, with whatever holds the release up first. */
export function pathItems(step: PathStep, path: ReleasePath): PathItem[] {
  const holds = ({ standing }: PathItem): number => Number(standing === 'holding');
  return builders[step](path).sort((a, b) => holds(b) - holds(a));
}
