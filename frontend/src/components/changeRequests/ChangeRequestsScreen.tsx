import type { ChangeRequest, ChangeRequestState } from '@cockpit/core/schemas/changeRequests';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomScreen } from '@/components/rooms/RoomScreen';
import { EmptyState, ListRow, PagedList, Segments } from '@/components/ui';
import { useChangeRequests, usePendingDecision } from '@/hooks/useChangeRequests';
import { useMembers } from '@/hooks/useMembers';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { formatAgo } from '@/lib/format';
import { openItem } from '@/lib/links';
import { useClock } from '@/store/clock';
import { pointsBadge, stateLooks } from './badges';
import { RequestEditorSheet } from './RequestEditorSheet';

const states = Object.keys(stateLooks) as ChangeRequestState[];

function RequestRow({ request }: { request: ChangeRequest }): ReactElement {
  const { t } = useTranslation();
  const { shortNameOf } = useMembers();
  const now = useClock((clock) => clock.now);
  const isUnsent = useIsUnsent(request.id);
  const pendingDecision = usePendingDecision(request.id);
  const ago = formatAgo(request.decidedAt ?? request.proposedAt ?? request.createdAt, now);
  return (
    <ListRow
      {...stateLooks[request.state]}
      title={request.title}
      subtitle={t('changeRequests.byline', { name: shortNameOf(request.proposerId), ago })}
      badges={[pointsBadge(request.pointsDelta)]}
      isUnsent={isUnsent || pendingDecision !== undefined}
      onPress={() => openItem('change_request', request.id)}
    />
  );
}

export function ChangeRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: projectId } = useLocalSearchParams<{ id: string }>();

  const [state, setState] = useState<ChangeRequestState>('proposed');
  const [isDrafting, setDrafting] = useState(false);
  const read = useChangeRequests(projectId, state);
  const startDraft = (): void => setDrafting(true);

  return (
    <RoomScreen
      projectId={projectId}
      title={t('changeRequests.title')}
      add={{ title: t('changeRequests.new'), onPress: startDraft }}
    >
      <Segments
        label={t('changeRequests.filter')}
        options={states.map((value) => ({ value, label: t(`changeRequests.states.${value}`) }))}
        value={state}
        onChange={setState}
      />
      <PagedList
        key={state}
        read={read}
        perRow={1}
        renderRow={(request) => <RequestRow request={request} />}
        empty={
          <EmptyState
            icon={stateLooks[state].icon}
            title={t(`changeRequests.empty.${state}`)}
            text={t('changeRequests.empty.text')}
            action={{ title: t('changeRequests.empty.action'), onPress: startDraft }}
          />
        }
      />
      {isDrafting && (
        <RequestEditorSheet projectId={projectId} onCreated={setState} onClose={() => setDrafting(false)} />
      )}
    </RoomScreen>
  );
}
