import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantChat } from '@/components/assistant/AssistantChat';
import { ThreadList } from '@/components/threads/ThreadList';
import { Screen, Segments } from '@/components/ui';
import { UpdatesFeed } from './UpdatesFeed';

const views = { updates: UpdatesFeed, threads: ThreadList, assistant: AssistantChat };
const names = Object.keys(views) as (keyof typeof views)[];

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { show } = useLocalSearchParams<{ show?: string }>();
  const shown = names.find((name) => name === show) ?? 'updates';
  const Shown = views[shown];
  return (
    <Screen fixed title={t('common.tabs.activity')} subtitle={t('threads.activitySubtitle')}>
      <Segments
        label={t('threads.segments.label')}
        options={names.map((value) => ({ value, label: t(`threads.segments.${value}`) }))}
        value={shown}
        onChange={(name) => router.setParams({ show: name })}
      />
      <Shown />
    </Screen>
  );
}
