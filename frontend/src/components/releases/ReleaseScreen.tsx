import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Loaded, Screen, SideBySide } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe } from '@/hooks/useMe';
import { useProject } from '@/hooks/useProjects';
import { useRelease } from '@/hooks/useReleases';
import { links } from '@/lib/links';
import { NotesSection } from './NotesSection';
import { NotesSheet } from './NotesSheet';
import { PathSection } from './PathSection';
import { ReleaseSheet } from './ReleaseSheet';
import { ReleaseSummary } from './ReleaseSummary';
import { StateControls } from './StateControls';

export function ReleaseScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isLead } = useMe();
  const isWide = useIsWide();
  const read = useRelease(id);
  const known = read.data;
  const project = useProject(known?.projectId);
  // The notes move when a tablet turns, so their sheet is held here, where it keeps what was typed.
  const [sheet, setSheet] = useState<'plan' | 'notes' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const notes = known && <NotesSection release={known} onEdit={() => setSheet('notes')} />;

  return (
    <Screen
      wide
      title={known ? t('releases.named', { version: known.version }) : t('releases.one')}
      subtitle={project?.name}
      parent={known ? links.room(known.projectId, 'releases') : links.projects}
      actions={[
        isLead &&
          known && {
            icon: 'create',
            label: t('releases.form.edit'),
            onPress: () => setSheet('plan'),
          },
      ]}
      onRefresh={read.refetch}
    >
      <Loaded read={read}>
        {(release) => (
          <>
            <SideBySide>
              <Column gap="xxl">
                <Card tone={release.state === 'shipped' ? 'success' : 'warm'}>
                  <ReleaseSummary release={release} />
                  {isLead && <StateControls release={release} />}
                </Card>
                {isWide && notes}
              </Column>
              <PathSection release={release} />
            </SideBySide>
            {!isWide && notes}
            {sheet === 'notes' && <NotesSheet release={release} onClose={closeSheet} />}
            {sheet === 'plan' && (
              <ReleaseSheet projectId={release.projectId} release={release} onClose={closeSheet} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
