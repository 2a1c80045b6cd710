import { created, removed, updated } from '@cockpit/core/offline/rowChanges';
import type { DesignComment, DesignFields, DesignItem, DesignView } from '@cockpit/core/schemas/designs';
import { useMemo } from 'react';
import { queueEdit, saveEdit, unsentStamp } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentWorkspace } from '@/store/account';
import { useIsOffline } from './useIsOffline';
import { useKnownRow } from './useKnownRow';
import { useRead, type Read } from './useRead';

export type Spot = Pick<DesignComment, 'x' | 'y'>;

export function useDesign(id: string): Read<DesignView> {
  const listed = useKnownRow('designs', 'GET /designs', id);
  const isOffline = useIsOffline();
  const fallback = useMemo(
    () => (listed && isOffline ? { ...listed, pins: [] } : undefined),
    [listed, isOffline],
  );
  return useRead('GET /designs/:id', { id }, { fallback });
}

export function changeDesign(
  { pins, ...design }: DesignView,
  changes: Partial<DesignFields>,
): Promise<unknown> {
  const details = {
    label: t('designs.edits.change', design),
    changes: [updated('designs', design, changes)],
  };
  return saveEdit('PATCH /designs/:id', { id: design.id, ...changes }, details);
}

export function deleteDesign({ pins, ...design }: DesignView): void {
  const changes = [removed('designs', design), ...pins.map((pin) => removed('pins', pin))];
  queueEdit('DELETE /designs/:id', { id: design.id }, { label: t('designs.edits.delete', design), changes });
}

export function addPin(
  { id: designItemId, projectId, title }: DesignItem,
  spot: Spot,
  body: string,
): Promise<unknown> {
  const fields = { designItemId, ...spot, body };
  const pin = {
    ...unsentStamp(),
    ...fields,
    projectId,
    authorId: currentWorkspace().userId,
    resolved: false,
  };
  const details = { label: t('designs.edits.addPin', { title }), changes: [created('pins', pin)] };
  return saveEdit('POST /pins', { id: pin.id, ...fields }, details);
}

export function setPinResolved(pin: DesignComment, resolved: boolean): void {
  const label = t(resolved ? 'designs.edits.resolvePin' : 'designs.edits.reopenPin');
  queueEdit(
    'PATCH /pins/:id',
    { id: pin.id, resolved },
    { label, changes: [updated('pins', pin, { resolved })] },
  );
}

export function deletePin(pin: DesignComment): void {
  const details = { label: t('designs.edits.deletePin'), changes: [removed('pins', pin)] };
  queueEdit('DELETE /pins/:id', { id: pin.id }, details);
}
