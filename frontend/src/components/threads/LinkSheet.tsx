import { linkType, type LinkType } from '@cockpit/core/schemas/threads';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, Column, Input, ListRow, Loaded, Sheet, ShowMore, Text } from '@/components/ui';
import { useLinkTargets, type MessageLink } from '@/hooks/useThreads';

const MOST_SHOWN = 30;

interface LinkSheetProps {
  projectId: string;
  onPick(link: MessageLink): void;
  onClose(): void;
}

export function LinkSheet({ projectId, onPick, onClose }: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const [type, setType] = useState<LinkType>('task');
  const [search, setSearch] = useState('');
  const read = useLinkTargets(projectId, type);
  const wanted = search.trim().toLowerCase();
  const kinds = linkType.options.map((value) => ({ value, label: t(`threads.kinds.${value}`) }));
  return (
    <Sheet title={t('threads.link')} onClose={onClose}>
      <Chips label={t('threads.linkKind')} options={kinds} value={type} onChange={setType} />
      <Input
        label={t('common.search')}
        placeholder={t('common.search')}
        value={search}
        onChangeText={setSearch}
      />
      <Loaded read={read}>
        {({ items }) => {
          const matches = items.filter(({ title }) => title.toLowerCase().includes(wanted));
          return (
            <Column gap="xs">
              {matches.length === 0 && (
                <Text color="muted">{t(wanted ? 'common.noMatches' : 'threads.nothingToLink')}</Text>
              )}
              {matches.slice(0, MOST_SHOWN).map((target) => (
                <ListRow
                  bare
                  key={target.id}
                  title={target.title}
                  onPress={() => onPick({ ...target, type })}
                />
              ))}
              {matches.length < MOST_SHOWN && <ShowMore read={read} />}
            </Column>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
