import { designFieldsSchema, type DesignView } from '@cockpit/core/schemas/designs';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocBody } from '@/components/docs/DocBody';
import { FormSheet } from '@/components/form';
import { ItemScreen } from '@/components/rooms/ItemScreen';
import { Button, Card, Column, ListRow, Loaded, Section, Sheet, SideBySide, Text } from '@/components/ui';
import { changeDesign, deleteDesign, useDesign, type Spot } from '@/hooks/useDesigns';
import { useDoc } from '@/hooks/useDocs';
import { useEditForm } from '@/hooks/useEditForm';
import { useLiveRows } from '@/hooks/useLiveRows';
import { openItem } from '@/lib/links';
import { DesignFieldset } from './DesignFieldset';
import { NewPinSheet } from './NewPinSheet';
import { PinBoard } from './PinBoard';
import { PinCard } from './PinCard';

function Spec({ docId }: { docId: string }): ReactElement {
  return (
    <Loaded read={useDoc(docId)}>
      {(doc) => (
        <Card>
          <ListRow bare icon="document-text" title={doc.title} onPress={() => openItem('doc', doc.id)} />
          <DocBody body={doc.body} />
        </Card>
      )}
    </Loaded>
  );
}

function EditDesignSheet({ design, onClose }: { design: DesignView; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: designFieldsSchema,
    defaults: design,
    save: (_values, changed) => changeDesign(design, changed).then(onClose),
  });
  return (
    <FormSheet title={t('designs.editDesign')} form={form} submitLabel={t('common.save')} onClose={onClose}>
      <DesignFieldset form={form} projectId={design.projectId} />
    </FormSheet>
  );
}

function DesignDetail({ design, onEdit }: { design: DesignView; onEdit(): void }): ReactElement {
  const { t } = useTranslation();
  const [newSpot, setNewSpot] = useState<Spot | null>(null);
  const [openPinId, setOpenPinId] = useState<string | null>(null);
  useLiveRows('pin:new', design.projectId);
  const pinCards = design.pins.map((pin, index) => <PinCard key={pin.id} pin={pin} number={index + 1} />);
  const openIndex = design.pins.findIndex(({ id }) => id === openPinId);

  return (
    <>
      <SideBySide>
        <PinBoard design={design} newSpot={newSpot} onTap={setNewSpot} onOpenPin={setOpenPinId} />
        <Column gap="xxl">
          <Section title={t('designs.spec')} icon="document-text">
            {design.specDocId ? (
              <Spec docId={design.specDocId} />
            ) : (
              <Button look="ghost" icon="link" title={t('designs.linkSpec')} onPress={onEdit} />
            )}
          </Section>
          <Section title={t('designs.comments')} icon="chatbubbles">
            {pinCards.length > 0 ? pinCards : <Text color="muted">{t('designs.noPins')}</Text>}
          </Section>
        </Column>
      </SideBySide>
      {newSpot && <NewPinSheet design={design} spot={newSpot} onClose={() => setNewSpot(null)} />}
      {openIndex >= 0 && (
        <Sheet title={t('designs.pin', { number: openIndex + 1 })} onClose={() => setOpenPinId(null)}>
          {pinCards[openIndex]}
        </Sheet>
      )}
    </>
  );
}

export function DesignScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [isEditing, setEditing] = useState(false);
  return (
    <ItemScreen
      read={useDesign(id)}
      room="designs"
      title={t('designs.design')}
      wide
      onEdit={() => setEditing(true)}
      deletion={{ title: t('designs.delete'), effect: t('designs.deleteEffect'), run: deleteDesign }}
    >
      {(design) => (
        <>
          <DesignDetail design={design} onEdit={() => setEditing(true)} />
          {isEditing && <EditDesignSheet design={design} onClose={() => setEditing(false)} />}
        </>
      )}
    </ItemScreen>
  );
}
