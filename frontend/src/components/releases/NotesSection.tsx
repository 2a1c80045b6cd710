import type { ReleaseView } from '@cockpit/core/schemas/releases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Row, Section, Text } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useProject } from '@/hooks/useProjects';
import { shareText } from '@/services/sharing';
import { draftedNotes } from './releaseText';

export function NotesSection({ release, onEdit }: { release: ReleaseView; onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const project = useProject(release.projectId);
  const notes = release.notes ?? draftedNotes(release);
  const share = (): Promise<void> =>
    shareText(`${project?.name ?? t('releases.one')} ${release.version}\n\n${notes}`);

  return (
    <Section title={t('releases.notes.title')} icon="newspaper">
      <Card>
        {notes ? (
          <>
            <Text variant="meta">
              {t(release.notes === null ? 'releases.notes.drafted' : 'releases.notes.edited')}
            </Text>
            <Text selectable>{notes}</Text>
          </>
        ) : (
          <Text color="muted">{t('releases.notes.empty')}</Text>
        )}
        <Row wrap>
          {isLead && (
            <Button
              look="ghost"
              icon="create"
              title={t('releases.notes.edit')}
              onPress={onEdit}
              style={styles.action}
            />
          )}
          {notes ? (
            <Button
              look="ghost"
              icon="share-outline"
              title={t('releases.notes.share')}
              onPress={share}
              style={styles.action}
            />
          ) : null}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
