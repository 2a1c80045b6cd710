import type { DesignItem } from '@cockpit/core/schemas/designs';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RoomScreen } from '@/components/rooms/RoomScreen';
import { Card, Column, EmptyState, PagedList, Text } from '@/components/ui';
import { usePagedRead } from '@/hooks/usePagedRead';
import { useWorkspace } from '@/hooks/useWorkspace';
import { openItem } from '@/lib/links';
import { uploadLaneOf } from '@/lib/uploads';
import { space } from '@/theme';
import { Mockup } from './Mockup';
import { NewDesignSheet } from './NewDesignSheet';
import { UploadCard } from './UploadCard';

function DesignTile({ design }: { design: DesignItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.tile} label={design.title} onPress={() => openItem('design', design.id)}>
      <View style={styles.picture}>
        <Mockup
          imageUrl={`${design.imageUrl}?size=small`}
          accessibilityLabel={design.title}
          contentFit="cover"
        />
      </View>
      <Column gap="none" style={styles.caption}>
        <Text variant="label" numberOfLines={2}>
          {design.title}
        </Text>
        <Text variant="meta">{t(design.specDocId ? 'designs.withSpec' : 'designs.withoutSpec')}</Text>
      </Column>
    </Card>
  );
}

export function DesignRoomScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: projectId } = useLocalSearchParams<{ id: string }>();
  const [isAdding, setAdding] = useState(false);
  const lane = uploadLaneOf(useWorkspace());
  const uploads = useStore(lane.store, (state) => state.uploads)
    .filter(({ design }) => design.projectId === projectId)
    .map((upload) => <UploadCard key={upload.design.id} lane={lane} upload={upload} />);
  const add = { title: t('designs.newDesign'), onPress: () => setAdding(true) };
  const action = { ...add, title: t('designs.uploadFirst') };

  return (
    <RoomScreen projectId={projectId} title={t('designs.title')} add={add}>
      <PagedList
        read={usePagedRead('GET /designs', { projectId })}
        perRow={2}
        header={uploads.length > 0 && uploads}
        renderRow={(design) => <DesignTile design={design} />}
        empty={
          uploads.length === 0 && (
            <EmptyState
              icon="color-palette"
              title={t('designs.empty')}
              text={t('designs.emptyHint')}
              action={action}
            />
          )
        }
      />
      {isAdding && <NewDesignSheet projectId={projectId} onClose={() => setAdding(false)} />}
    </RoomScreen>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 0, gap: 0, overflow: 'hidden' },
  picture: { aspectRatio: 0.9 },
  caption: { padding: space.md },
});
