import { canDeleteRequest, canEditRequest } from '@cockpit/core/rules/changeRequests';
import type { ChangeRequest } from '@cockpit/core/schemas/changeRequests';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentBadge } from '@/components/offline/UnsentBadge';
import { ReleasePicker } from '@/components/releases/ReleasePicker';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Column,
  Loaded,
  Notice,
  Row,
  Screen,
  SideBySide,
  Text,
} from '@/components/ui';
import {
  deleteChangeRequest,
  editChangeRequest,
  proposeDraft,
  useChangeRequest,
  type Decision,
} from '@/hooks/useChangeRequests';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useProject } from '@/hooks/useProjects';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { confirmDelete } from '@/lib/confirmations';
import { queueEdit } from '@/lib/edits';
import { formatAgo, formatDay } from '@/lib/format';
import { goBack, links, openItem } from '@/lib/links';
import { useClock } from '@/store/clock';
import { pointsBadge, stateLooks } from './badges';
import { Consequence } from './Consequence';
import { DecisionButtons } from './DecisionButtons';
import { DecisionSheet, type Deciding } from './DecisionSheet';
import { Discussion } from './Discussion';
import { RequestEditorSheet } from './RequestEditorSheet';

function Proposal({ request }: { request: ChangeRequest }): ReactElement {
  const { t } = useTranslation();
  const { nameOf } = useMembers();
  const now = useClock((clock) => clock.now);
  const isUnsent = useIsUnsent(request.id);
  const name = nameOf(request.proposerId);
  return (
    <Card>
      <Row wrap>
        <Badge {...stateLooks[request.state]} text={t(`changeRequests.states.${request.state}`)} />
        {isUnsent && <UnsentBadge />}
      </Row>
      <Text variant="heading" level={2} selectable>
        {request.title}
      </Text>
      <Text variant="large" color={request.description ? 'body' : 'muted'} selectable>
        {request.description || t('changeRequests.noDescription')}
      </Text>
      <Row>
        <Avatar name={name} />
        <Column gap="none" fill>
          <Text variant="meta">
            {t('changeRequests.byline', {
              name,
              ago: formatAgo(request.proposedAt ?? request.createdAt, now),
            })}
          </Text>
          {request.reviewerId && (
            <Text variant="meta">{t('changeRequests.askedOf', { name: nameOf(request.reviewerId) })}</Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

/** What comes next for a request, or how it ended. */
function NextStep({
  request,
  onDecide,
}: {
  request: ChangeRequest;
  onDecide(decision: Decision): void;
}): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const { nameOf } = useMembers();
  const { state, projectId, pointsDelta, decidedBy, decidedOn, sprintId, taskId } = request;
  if (state === 'approved' || state === 'rejected') {
    const day = decidedOn && formatDay(decidedOn, 'long');
    return (
      <Notice
        tone={state === 'approved' ? 'success' : 'info'}
        icon="lock-closed"
        text={t(`changeRequests.decision.made.${state}`, { name: nameOf(decidedBy), day })}
      >
        {taskId && (
          <Button
            look="quiet"
            title={t('changeRequests.decision.openTask')}
            onPress={() => openItem('task', taskId)}
          />
        )}
        {sprintId && (
          <Button
            look="quiet"
            title={t('changeRequests.decision.openSprint')}
            onPress={() => openItem('sprint', sprintId)}
          />
        )}
      </Notice>
    );
  }
  return (
    <>
      <Consequence projectId={projectId} pointsDelta={pointsDelta} />
      {state === 'draft' ? (
        <>
          <Notice icon="eye-off" text={t('changeRequests.draftNotice')} />
          <Button
            look="emphasis"
            icon="megaphone"
            title={t('changeRequests.propose')}
            onPress={() => proposeDraft(request)}
          />
        </>
      ) : (
        <DecisionButtons
          request={request}
          onDecide={onDecide}
          otherwise={
            <Notice
              icon="hourglass"
              text={t(isLead ? 'changeRequests.waitsForOtherLead' : 'changeRequests.waitsForLead')}
            />
          }
        />
      )}
    </>
  );
}

export function ChangeRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user, role } = useMe();
  const read = useChangeRequest(id);
  const shown = read.data;
  const project = useProject(shown?.projectId);
  const [editing, setEditing] = useState<ChangeRequest | null>(null);
  const [deciding, setDeciding] = useState<Deciding | null>(null);
  const parent = shown ? links.room(shown.projectId, 'changes') : links.projects;

  async function askToDelete(request: ChangeRequest): Promise<void> {
    const effect = request.sprintId
      ? t('changeRequests.delete.effectApproved', { points: pointsBadge(request.pointsDelta).text })
      : t('changeRequests.delete.effect');
    if (!(await confirmDelete(t('changeRequests.delete.title'), effect))) return;
    deleteChangeRequest(request);
    goBack(parent);
  }

  return (
    <Screen
      wide
      title={t('changeRequests.one')}
      subtitle={project?.name}
      parent={parent}
      onRefresh={read.refetch}
      actions={[
        shown &&
          canEditRequest(shown, user.id) && {
            icon: 'create',
            label: t('changeRequests.edit'),
            onPress: () => setEditing(shown),
          },
      ]}
    >
      <Loaded read={read}>
        {(request) => (
          <SideBySide>
            <Column>
              <Proposal request={request} />
              <Card tone="warm">
                <Row spread wrap>
                  <Text variant="title" level={2}>
                    {t('changeRequests.impact')}
                  </Text>
                  <Text variant="figure" color={pointsBadge(request.pointsDelta).tone}>
                    {pointsBadge(request.pointsDelta).text}
                  </Text>
                </Row>
                <NextStep request={request} onDecide={(decision) => setDeciding({ request, decision })} />
              </Card>
            </Column>
            <Column gap="xxl">
              <Discussion request={request} />
              <ReleasePicker
                projectId={request.projectId}
                value={request.releaseId}
                onChange={(releaseId) => editChangeRequest(request, { releaseId }, queueEdit)}
              />
              {canDeleteRequest(request, { userId: user.id, role }) && (
                <Button
                  look="danger"
                  icon="trash"
                  title={t('changeRequests.delete.action')}
                  onPress={() => askToDelete(request)}
                />
              )}
            </Column>
          </SideBySide>
        )}
      </Loaded>
      {editing && (
        <RequestEditorSheet
          projectId={editing.projectId}
          request={editing}
          onClose={() => setEditing(null)}
        />
      )}
      {deciding && <DecisionSheet {...deciding} onClose={() => setDeciding(null)} />}
    </Screen>
  );
}
