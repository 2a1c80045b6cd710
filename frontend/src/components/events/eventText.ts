import type { Instant } from '@cockpit/core/rules/dates';
import { countdown, eventPhase } from '@cockpit/core/rules/events';
import type { SprintEvent } from '@cockpit/core/schemas/events';
import type { BadgeProps } from '@/components/ui';
import { formatInstant } from '@/lib/format';
import { t } from '@/lib/i18n';

export function eventTimes({ startsAt, endsAt }: SprintEvent): string {
  return t('events.when', {
    day: formatInstant(startsAt, 'weekday'),
    from: formatInstant(startsAt, 'time'),
    to: formatInstant(endsAt, 'time'),
  });
}

function countdownText(startsAt: Instant, now: Instant): string {
  const { days, hours, minutes } = countdown(startsAt, now);
  if (days > 0)
    return t(hours > 0 ? 'events.countdown.daysAndHours' : 'events.countdown.days', { count: days, hours });
  if (hours === 0) return t('events.countdown.minutes', { minutes });
  return t(minutes > 0 ? 'events.countdown.hoursAndMinutes' : 'events.countdown.hours', { hours, minutes });
}

export function phaseBadge(event: SprintEvent, now: Instant): BadgeProps {
  const phase = eventPhase(event, now);
  if (phase === 'underWay') return { text: t('events.underWay'), tone: 'success', icon: 'radio' };
  if (phase === 'over') return { text: t('events.over'), tone: 'muted' };
  return { text: countdownText(event.startsAt, now), tone: 'pink', icon: 'hourglass-outline' };
}
