import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import { itemLink, links } from '@/lib/links';
import { formatPoints, formatTenths, type Verdict } from './verdict';

interface Advice {
  text: string;
  tone: 'info' | 'success' | 'warning';
  action?: false | { title: string; href: Href };
}

function adviceFor(
  { sprint, tasks, burndown }: SprintView,
  { standing, pace }: Verdict,
  isLead: boolean,
): Advice | null {
  const date = formatDay(sprint.endDate);
  const openSprint = isLead && {
    title: t('burndown.advice.openSprint'),
    href: itemLink('sprint', sprint.id),
  };
  if (standing === 'closed') return null;
  if (standing === 'overrun')
    return { tone: 'warning', text: t('burndown.advice.overrun', { date }), action: openSprint };
  if (tasks.length === 0) {
    return {
      tone: 'info',
      text: t('burndown.advice.noTasks'),
      action: { title: t('burndown.advice.addTasks'), href: links.board(sprint.id) },
    };
  }
  if (standing === 'noTotal') {
    return {
      tone: 'info',
      text: t('burndown.advice.noTotal'),
      action: isLead && { title: t('burndown.advice.editSprint'), href: links.sprintEditor(sprint.id) },
    };
  }
  if (burndown.remaining <= 0)
    return { tone: 'success', text: t('burndown.advice.complete'), action: openSprint };

  const { forecast, workingDaysLeft } = pace;
  if (!forecast || forecast.workingDaysNeeded <= workingDaysLeft) return null;
  const points = formatPoints(
    Math.max(Math.round(burndown.remaining - forecast.pointsPerDay * workingDaysLeft), 1),
  );
  const blocked = tasks.filter(({ blockedReason }) => blockedReason).length;
  const remedy =
    blocked > 0 ? t('burndown.advice.unblock', { count: blocked }) : t('burndown.advice.cutScope');
  return {
    tone: 'warning',
    text: `${t('burndown.advice.shortfall', { pace: formatTenths(forecast.pointsPerDay), points, date })} ${remedy}`,
  };
}

/** What the figures ask of the team, when they ask anything. */
export function NextStep({ view, verdict }: { view: SprintView; verdict: Verdict }): ReactElement | null {
  const advice = adviceFor(view, verdict, useMe().isLead);
  if (!advice) return null;
  const { text, tone, action } = advice;
  return (
    <Notice tone={tone} text={text}>
      {action && <Button title={action.title} onPress={() => router.push(action.href)} />}
    </Notice>
  );
}
