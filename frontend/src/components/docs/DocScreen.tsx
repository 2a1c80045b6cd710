import { mayDeleteDoc } from '@cockpit/core/rules/docs';
import type { DocView } from '@cockpit/core/schemas/docs';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ItemScreen } from '@/components/rooms/ItemScreen';
import { Button, Card, Column, Notice, Row, Text } from '@/components/ui';
import { deleteDoc, useDoc } from '@/hooks/useDocs';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { formatInstant } from '@/lib/format';
import { openItem } from '@/lib/links';
import { sizes } from '@/theme';
import { docBadges } from './docBadges';
import { DocBody } from './DocBody';
import { DraftNotice } from './DraftNotice';
import { OtherDocs } from './OtherDocs';

function Conflicts({ doc: { conflictOfId, conflictedCopies } }: { doc: DocView }): ReactElement {
  const { t } = useTranslation();
  const { nameOf } = useMembers();
  return (
    <>
      {conflictOfId && (
        <Notice tone="warning" text={t('docs.isCopy')}>
          <Button look="ghost" title={t('docs.openOriginal')} onPress={() => openItem('doc', conflictOfId)} />
        </Notice>
      )}
      {conflictedCopies.length > 0 && (
        <Notice tone="warning" text={t('docs.hasCopies')}>
          {conflictedCopies.map(({ id, createdBy }) => (
            <Button
              key={id}
              look="ghost"
              title={t('docs.openCopy', { name: nameOf(createdBy) })}
              onPress={() => openItem('doc', id)}
            />
          ))}
        </Notice>
      )}
    </>
  );
}

export function DocScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user, role } = useMe();
  const { nameOf } = useMembers();
  const isWide = useIsWide();
  const read = useDoc(id);
  const editor: Href = `/doc/${id}/edit`;
  const isAllowed = read.data && mayDeleteDoc({ userId: user.id, role }, read.data);
  return (
    <ItemScreen
      read={read}
      room="docs"
      wide
      title={t('docs.doc')}
      badges={docBadges}
      onEdit={() => router.push(editor)}
      deletion={{ title: t('docs.delete'), effect: t('docs.deleteEffect'), run: deleteDoc, isAllowed }}
    >
      {(doc) => (
        <Row top gap="xxl">
          <Column fill gap="xl">
            <DraftNotice draftKey={id} editor={editor} />
            <Conflicts doc={doc} />
            <Card>
              <DocBody body={doc.body} />
              <Text variant="meta">
                {t('docs.updated', { name: nameOf(doc.updatedBy), when: formatInstant(doc.updatedAt) })}
              </Text>
            </Card>
          </Column>
          {isWide && (
            <Column style={styles.aside}>
              <OtherDocs projectId={doc.projectId} openId={id} />
            </Column>
          )}
        </Row>
      )}
    </ItemScreen>
  );
}

const styles = StyleSheet.create({ aside: { width: sizes.aside } });
