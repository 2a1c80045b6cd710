import { bugStatuses, isOpenBug } from '@cockpit/core/rules/bugs';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddToFocusButton } from '@/components/focus/AddToFocusButton';
import { Field } from '@/components/form';
import { ItemScreen } from '@/components/rooms/ItemScreen';
import { Card, Chips, Column, ListRow, SideBySide, Text } from '@/components/ui';
import { deleteBug, setBugStatus, useBug } from '@/hooks/useBugs';
import { useMembers } from '@/hooks/useMembers';
import { formatInstant } from '@/lib/format';
import { openItem } from '@/lib/links';
import { EditBugSheet } from './BugSheet';
import { bugBadges } from './qaBadges';

export function BugScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { nameOf } = useMembers();
  const [isEditing, setEditing] = useState(false);
  const read = useBug(id);
  const sourceRunId = read.data?.sourceRunId;
  const statuses = bugStatuses.map((value) => ({ value, label: t(`qa.statuses.${value}`) }));

  return (
    <ItemScreen
      read={read}
      room="qa"
      wide
      title={t('qa.bug')}
      badges={bugBadges}
      onEdit={() => setEditing(true)}
      deletion={{ title: t('qa.deleteBug'), effect: t('qa.deleteBugEffect'), run: deleteBug }}
    >
      {(bug) => (
        <SideBySide>
          <Card>
            <Text variant="label">{t('qa.stepsToReproduce')}</Text>
            <Text variant="large" color={bug.steps ? 'body' : 'muted'} selectable>
              {bug.steps || t('qa.noSteps')}
            </Text>
            <Text variant="meta">
              {t('qa.loggedBy', { name: nameOf(bug.reporterId), when: formatInstant(bug.createdAt) })}
            </Text>
            <ListRow bare icon="person" title={nameOf(bug.assigneeId)} subtitle={t('qa.assignee')} />
            {sourceRunId && (
              <ListRow
                bare
                icon="flask"
                title={t('qa.sourceRun')}
                onPress={() => openItem('test_run', sourceRunId)}
              />
            )}
          </Card>
          <Column gap="xl">
            <Field label={t('qa.status')}>
              <Chips
                label={t('qa.status')}
                options={statuses}
                value={bug.status}
                onChange={(status) => setBugStatus(bug, status)}
              />
            </Field>
            {isOpenBug(bug) && <AddToFocusButton refType="bug" refId={bug.id} text={bug.title} />}
            {isEditing && <EditBugSheet bug={bug} onClose={() => setEditing(false)} />}
          </Column>
        </SideBySide>
      )}
    </ItemScreen>
  );
}
