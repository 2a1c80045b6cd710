import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomScreen } from '@/components/rooms/RoomScreen';
import { Segments } from '@/components/ui';
import { BugList } from './BugList';
import { NewBugSheet } from './BugSheet';
import { TestCaseList } from './TestCaseList';
import { TestCaseSheet } from './TestCaseSheet';

const TABS = ['bugs', 'cases'] as const;

export function QaScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: projectId } = useLocalSearchParams<{ id: string }>();
  const [tab, setTab] = useState<(typeof TABS)[number]>('bugs');
  const [isAdding, setAdding] = useState(false);
  const add = { title: t(tab === 'bugs' ? 'qa.logBug' : 'qa.newCase'), onPress: () => setAdding(true) };
  const [Items, NewItemSheet] = tab === 'bugs' ? [BugList, NewBugSheet] : [TestCaseList, TestCaseSheet];

  return (
    <RoomScreen projectId={projectId} title={t('qa.title')} add={add}>
      <Segments
        label={t('qa.title')}
        options={TABS.map((value) => ({ value, label: t(`qa.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <Items projectId={projectId} onAdd={add.onPress} />
      {isAdding && <NewItemSheet projectId={projectId} onClose={() => setAdding(false)} />}
    </RoomScreen>
  );
}
