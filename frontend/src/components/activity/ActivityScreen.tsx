import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantChat } from '@/components/assistant/AssistantChat';
import { ThreadList } from '@/components/threads/ThreadList';
import { Column, Screen, Section, Segments } from '@/components/ui';
import { Panes } from '@/components/ui/Layout';
import { useIsWide } from '@/hooks/useIsWide';
import { UpdatesFeed } from './UpdatesFeed';

const icons = { updates: 'pulse', threads: 'chatbubbles', assistant: 'sparkles' } as const;
const views = { updates: UpdatesFeed, threads: ThreadList, assistant: AssistantChat };
const names = Object.keys(views) as (keyof typeof views)[];

/** A phone shows one view at a time, and a wide screen all three. */
export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { show } = useLocalSearchParams<{ show?: string }>();
  const shown = names.find((name) => name === show) ?? 'updates';
  const isWide = useIsWide();
  return (
    <Screen fixed wide title={t('common.tabs.activity')} subtitle={t('threads.activitySubtitle')}>
      {!isWide && (
        <Segments
          label={t('threads.segments.label')}
          options={names.map((value) => ({ value, label: t(`threads.segments.${value}`) }))}
          value={shown}
          onChange={(name) => router.setParams({ show: name })}
        />
      )}
      <Panes>
        {(isWide ? names : [shown]).map((name) => {
          const Shown = views[name];
          return (
            <Column key={name} fill>
              {isWide && <Section title={t(`threads.segments.${name}`)} icon={icons[name]} />}
              <Shown />
            </Column>
          );
        })}
      </Panes>
    </Screen>
  );
}
