import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnsentBadge } from '@/components/offline/UnsentBadge';
import { Badge, Button, Column, Loaded, Row, Screen, Text, type BadgeProps } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe } from '@/hooks/useMe';
import { useProject } from '@/hooks/useProjects';
import type { Read } from '@/hooks/useRead';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { confirmDelete } from '@/lib/confirmations';
import { goBack, links, type Room } from '@/lib/links';

interface ItemScreenProps<Item> {
  read: Read<Item>;
  room: Room;
  /** What kind of item it is. Its own title, which can be long, goes below the header. */
  title: string;
  wide?: boolean;
  badges?(item: NoInfer<Item>): BadgeProps[];
  onEdit?(): void;
  /** Leads may delete anything, and others where `isAllowed` says so. */
  deletion: { title: string; effect: string; run(item: NoInfer<Item>): void; isAllowed?: boolean };
  footer?: ReactNode;
  children(item: Item): ReactNode;
}

/** The frame of one design, doc, bug, test case or run. */
export function ItemScreen<Item extends { id: string; projectId: string; title: string }>({
  read,
  room,
  badges,
  onEdit,
  deletion,
  children,
  ...screen
}: ItemScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const isWide = useIsWide();
  const project = useProject(read.data?.projectId);
  const isUnsent = useIsUnsent(read.data?.id ?? '');
  const parent = read.data ? links.room(read.data.projectId, room) : links.projects;

  async function confirmAndDelete(item: Item): Promise<void> {
    if (!(await confirmDelete(`${deletion.title}?`, deletion.effect))) return;
    goBack(parent);
    deletion.run(item);
  }

  return (
    <Screen
      {...screen}
      subtitle={project?.name}
      parent={parent}
      onRefresh={read.refetch}
      actions={[read.data && onEdit && { icon: 'create', label: t('common.edit'), onPress: onEdit }]}
    >
      <Loaded read={read}>
        {(item) => (
          <>
            <Column gap="sm">
              <Text variant="heading" level={2} selectable>
                {item.title}
              </Text>
              <Row wrap gap="xs">
                {badges?.(item).map((badge) => (
                  <Badge key={badge.text} {...badge} />
                ))}
                {isUnsent && <UnsentBadge />}
              </Row>
            </Column>
            {children(item)}
            {(deletion.isAllowed ?? isLead) && (
              <Button
                style={isWide && styles.apart}
                look="danger"
                icon="trash"
                title={deletion.title}
                onPress={() => confirmAndDelete(item)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ apart: { alignSelf: 'flex-start' } });
