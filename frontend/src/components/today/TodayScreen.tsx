import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { Today } from '@cockpit/core/schemas/today';
import { router } from 'expo-router';
import { createContext, memo, use, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Column, Loaded, Screen } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { usePreference } from '@/hooks/usePreference';
import { useProject } from '@/hooks/useProjects';
import type { Read } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';
import { HeadlineFigures } from './HeadlineFigures';
import { SprintSwitcher } from './SprintSwitcher';
import { TodayColumns } from './TodayColumns';

interface Shown {
  read: Read<Today>;
  view: SprintView | undefined;
  choose(sprintId: string): void;
}

// The figures pass the frame by context, so that a tick doesn't render the header and the scroll view again.
const ShownContext = createContext<Shown | null>(null);

function Headline(): ReactNode {
  const view = use(ShownContext)?.view;
  return view && <HeadlineFigures view={view} />;
}

function Body(): ReactElement {
  const { read, view, choose } = use(ShownContext) as Shown;
  const sprints = useDeferredValue(read.data?.sprints);
  return (
    <Column>
      {view && sprints && sprints.length > 1 && (
        <SprintSwitcher sprints={sprints} chosenId={view.sprint.id} onChoose={choose} />
      )}
      <Loaded read={read}>{(today) => <TodayColumns today={today} view={view} />}</Loaded>
    </Column>
  );
}

interface FrameProps extends Pick<Read<Today>, 'refetch'> {
  sprint: SprintView['sprint'] | undefined;
}

const Frame = memo(function Frame({ sprint, refetch }: FrameProps): ReactElement {
  const { team } = useMe();
  const project = useProject(sprint?.projectId)?.name ?? team.name;
  return (
    <Screen
      wide
      title={t('common.tabs.today')}
      subtitle={sprint ? t('today.sprintOfProject', { project, sprint: sprint.name }) : team.name}
      actions={[{ icon: 'settings', label: t('today.settings'), onPress: () => router.push(links.settings) }]}
      headerExtra={<Headline />}
      onRefresh={refetch}
    >
      <Body />
    </Screen>
  );
});

export function TodayScreen(): ReactElement {
  const read = useToday();
  const [chosenId, choose] = usePreference<string | null>('todaySprint', null);
  const sprints = read.data?.sprints;
  const view = sprints?.find(({ sprint }) => sprint.id === chosenId) ?? sprints?.[0];
  return (
    <ShownContext value={{ read, view, choose }}>
      <Frame sprint={view?.sprint} refetch={read.refetch} />
    </ShownContext>
  );
}
