import type { ImportPreview } from '@cockpit/core/schemas/imports';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Icon, List, Row, Segments, Text } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';

const groups = ['ready', 'flagged', 'skipped'] as const;
type Group = (typeof groups)[number];

const looks = {
  ready: { name: 'add-circle', color: 'success' },
  flagged: { name: 'flag', color: 'warning' },
  skipped: { name: 'remove-circle', color: 'muted' },
} as const;

/** The rows that would be added, those among them that had to be changed, and those left out. */
export function PreviewList({
  preview,
  header,
}: {
  preview: ImportPreview;
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { nameOf } = useMembers();
  const [group, setGroup] = useState<Group>('ready');
  const entries = useMemo(() => {
    const noted = (outcome: Group): { id: string; title: string; subtitle: string }[] =>
      preview.notes
        .filter((note) => note.outcome === outcome)
        .map(({ row, title, reason }) => ({
          id: String(row),
          title,
          subtitle: t('imports.note', { row, reason }),
        }));
    const ready = preview.rows.map(([title, points, status, assigneeId], index) => ({
      id: String(index),
      title,
      subtitle: t('imports.task', {
        points: t('common.points', { count: points }),
        status: t(`imports.statuses.${status}`),
        name: nameOf(assigneeId),
      }),
    }));
    return { ready, flagged: noted('flagged'), skipped: noted('skipped') };
  }, [preview, nameOf, t]);

  return (
    <List
      items={entries[group]}
      perRow={1}
      renderRow={({ title, subtitle }) => (
        <Card>
          <Row top>
            <Icon {...looks[group]} />
            <Column gap="xs" fill>
              <Text variant="row" numberOfLines={3}>
                {title}
              </Text>
              <Text>{subtitle}</Text>
            </Column>
          </Row>
        </Card>
      )}
      header={
        <>
          {header}
          <Segments
            label={t('imports.rows')}
            options={groups.map((value) => ({
              value,
              label: t(`imports.groups.${value}`, { count: entries[value].length }),
            }))}
            value={group}
            onChange={setGroup}
          />
        </>
      }
      empty={
        <Text color="muted" centered>
          {t(preview.mapping.title.length === 0 ? 'imports.needsTitle' : `imports.emptyGroups.${group}`)}
        </Text>
      }
    />
  );
}
