import { docKinds } from '@cockpit/core/rules/docs';
import type { DocSummary } from '@cockpit/core/schemas/docs';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomScreen } from '@/components/rooms/RoomScreen';
import { EmptyState, ListRow, PagedList, Segments } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { usePagedRead } from '@/hooks/usePagedRead';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { formatAgo } from '@/lib/format';
import { openItem } from '@/lib/links';
import { useClock } from '@/store/clock';
import { docBadges, kindIcons } from './docBadges';
import { DraftNotice } from './DraftNotice';

function DocRow({ doc }: { doc: DocSummary }): ReactElement {
  const { t } = useTranslation();
  const when = formatAgo(doc.updatedAt, useClock().now);
  return (
    <ListRow
      icon={kindIcons[doc.kind]}
      title={doc.title}
      subtitle={t('docs.updated', { name: useMembers().shortNameOf(doc.updatedBy), when })}
      badges={docBadges(doc)}
      isUnsent={useIsUnsent(doc.id)}
      onPress={() => openItem('doc', doc.id)}
    />
  );
}

export function DocsHubScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: projectId } = useLocalSearchParams<{ id: string }>();
  const [kind, setKind] = useState<DocSummary['kind']>();
  const editor: Href = `/doc/new?projectId=${projectId}&kind=${kind ?? 'spec'}`;
  const add = { title: t('docs.newDoc'), onPress: () => router.push(editor) };
  const filters = [undefined, ...docKinds].map((value) => ({
    value,
    label: t(`docs.filters.${value ?? 'all'}`),
  }));

  return (
    <RoomScreen projectId={projectId} title={t('docs.title')} add={add}>
      <Segments label={t('docs.kind')} options={filters} value={kind} onChange={setKind} />
      <DraftNotice draftKey={projectId} editor={editor} />
      <PagedList
        read={usePagedRead('GET /docs', { projectId, kind })}
        perRow={1}
        renderRow={(doc) => <DocRow doc={doc} />}
        empty={
          <EmptyState
            icon="document-text"
            title={t(`docs.empty.${kind ?? 'all'}`)}
            text={t('docs.emptyHint')}
            action={{ ...add, title: t('docs.writeOne') }}
          />
        }
      />
    </RoomScreen>
  );
}
