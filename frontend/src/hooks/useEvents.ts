import { created, updated } from '@cockpit/core/offline/rowChanges';
import { eventCancellation, eventEdit, scheduledEvent } from '@cockpit/core/rules/events';
import { limits } from '@cockpit/core/rules/limits';
import type { AgendaEvent, EventPlan, SprintEvent } from '@cockpit/core/schemas/events';
import type { Page } from '@cockpit/core/schemas/pages';
import type { Sprint } from '@cockpit/core/schemas/sprints';
import { useMemo } from 'react';
import { queueEdit, saveEdit, unsentStamp, type Outcome } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentInstant, useClock } from '@/store/clock';
import { usePagedRead, type PagedRead } from './usePagedRead';

/** Every review and demo that has not ended. One drops off as it ends, with no need of the server. */
export function useAgenda(): PagedRead<Page<AgendaEvent>> {
  const read = usePagedRead('GET /events', { limit: limits.pageSize.max });
  const now = useClock((clock) => clock.now);
  const data = useMemo(
    () => read.data && { ...read.data, items: read.data.items.filter(({ endsAt }) => endsAt > now) },
    [read.data, now],
  );
  return { ...read, data };
}

export function scheduleEvent({ id: sprintId, projectId, name }: Sprint, plan: EventPlan): Promise<Outcome> {
  const event: AgendaEvent = {
    ...unsentStamp(),
    projectId,
    sprintId,
    sprintName: name,
    ...scheduledEvent(plan),
  };
  return saveEdit(
    'POST /events',
    { id: event.id, sprintId, ...plan },
    {
      label: t('events.edits.schedule', { title: plan.title }),
      changes: [created('events', event)],
    },
  );
}

export function changeEvent(event: SprintEvent, changes: Partial<EventPlan>): Promise<Outcome> {
  return saveEdit(
    'PATCH /events/:id',
    { id: event.id, ...changes },
    {
      label: t('events.edits.change', { title: event.title }),
      changes: [updated('events', event, eventEdit(event, changes))],
    },
  );
}

export function cancelEvent(event: SprintEvent): void {
  queueEdit(
    'DELETE /events/:id',
    { id: event.id },
    {
      label: t('events.edits.cancel', { title: event.title }),
      changes: [updated('events', event, eventCancellation(event, currentInstant()))],
    },
  );
}
