import type { Edit } from '@/lib/edits/edit';
import { formatAgo } from '@/lib/format';
import { t } from '@/lib/i18n';
import { useClock } from '@/store/clock';

/** An edit's time is by the device's own clock, so the app's corrected one only says when to look again. */
export function useEditAge(): (edit: Edit) => string {
  useClock(({ now }) => now);
  return ({ madeAt }) =>
    t('offline.outbox.made', { ago: formatAgo(new Date(madeAt).toISOString(), new Date().toISOString()) });
}
