import type { HistoryEntry } from '@cockpit/core/schemas/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { formatAgo } from '@/lib/format';
import { openItem } from '@/lib/links';
import { useClock } from '@/store/clock';
import { describeEntry } from './describeEntry';

/** With `ofOneItem` it sits on that item's own page, so it neither names nor opens it. */
export function EntryRow({ entry, ofOneItem }: { entry: HistoryEntry; ofOneItem?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { shortNameOf } = useMembers();
  const now = useClock((clock) => clock.now);
  const { title, what, ...look } = describeEntry(entry, shortNameOf);
  const byline = t('history.byline', {
    name: shortNameOf(entry.actorId),
    when: formatAgo(entry.createdAt, now),
  });
  if (ofOneItem) return <ListRow bare {...look} title={what} subtitle={byline} />;
  return (
    <ListRow
      bare
      {...look}
      title={title}
      subtitle={t('history.line', { what, byline })}
      onPress={() => openItem(entry.refType, entry.refId, entry.sprintId)}
    />
  );
}
