import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, Text } from '@/components/ui';
import { usePagedRead } from '@/hooks/usePagedRead';
import { itemLink } from '@/lib/links';
import { kindIcons } from './docBadges';

const MOST_SHOWN = 8;

/** Each takes the place of the open doc, so that Back still leads to where the reader came from. */
export function OtherDocs({ projectId, openId }: { projectId: string; openId: string }): ReactElement | null {
  const { t } = useTranslation();
  const docs = usePagedRead('GET /docs', { projectId }).data?.items;
  if (!docs) return null;
  const others = docs.filter(({ id }) => id !== openId).slice(0, MOST_SHOWN);
  return (
    <Section title={t('docs.others')} icon="documents">
      <Card>
        {others.length === 0 && <Text color="muted">{t('docs.noOthers')}</Text>}
        {others.map(({ id, title, kind }) => (
          <ListRow
            key={id}
            bare
            icon={kindIcons[kind]}
            title={title}
            subtitle={t(`docs.kinds.${kind}`)}
            onPress={() => router.replace(itemLink('doc', id))}
          />
        ))}
      </Card>
    </Section>
  );
}
