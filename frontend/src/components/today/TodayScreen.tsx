import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { Today } from '@cockpit/core/schemas/today';
import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BurndownCard } from '@/components/burndown/BurndownCard';
import { FocusSection } from '@/components/focus/FocusSection';
import { BudgetCard } from '@/components/spend/BudgetCard';
import { Column, Loaded, Screen, SideBySide } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe } from '@/hooks/useMe';
import { usePreference } from '@/hooks/usePreference';
import { useProject } from '@/hooks/useProjects';
import { useToday } from '@/hooks/useToday';
import { links } from '@/lib/links';
import { AroundTheTeam, ComingUp } from './TeamSections';
import { HeadlineFigures } from './HeadlineFigures';
import { NoSprint } from './NoSprint';
import { SprintSwitcher } from './SprintSwitcher';

function TodayColumns({ today, view }: { today: Today; view: SprintView | undefined }): ReactElement {
  const isWide = useIsWide();
  // The chart and the focus list paint first, at launch and after each tick.
  const rest = useDeferredValue<Today | null>(today, null);
  const budgeted = useDeferredValue(view);
  const comingUp = rest && <ComingUp nextDemo={rest.nextDemo} />;
  return (
    <SideBySide>
      <Column gap="xxl">
        <Column>
          {view ? <BurndownCard view={view} /> : <NoSprint />}
          {budgeted?.budget && <BudgetCard view={budgeted} />}
        </Column>
        {isWide && comingUp}
      </Column>
      <Column gap="xxl">
        <FocusSection today={today} />
        {rest && <AroundTheTeam today={rest} />}
        {!isWide && comingUp}
      </Column>
    </SideBySide>
  );
}

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { team } = useMe();
  const read = useToday();
  const [chosenId, choose] = usePreference<string | null>('todaySprint', null);
  const sprints = read.data?.sprints ?? [];
  const view = sprints.find(({ sprint }) => sprint.id === chosenId) ?? sprints[0];
  const summarised = useDeferredValue(sprints);
  const project = useProject(view?.sprint.projectId)?.name ?? team.name;

  return (
    <Screen
      wide
      title={t('common.tabs.today')}
      subtitle={view ? t('today.sprintOfProject', { project, sprint: view.sprint.name }) : team.name}
      actions={[{ icon: 'settings', label: t('today.settings'), onPress: () => router.push(links.settings) }]}
      headerExtra={view && <HeadlineFigures view={view} />}
      onRefresh={read.refetch}
    >
      <Column>
        {view && sprints.length > 1 && (
          <SprintSwitcher sprints={summarised} chosenId={view.sprint.id} onChoose={choose} />
        )}
        <Loaded read={read}>{(today) => <TodayColumns today={today} view={view} />}</Loaded>
      </Column>
    </Screen>
  );
}
