import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '@/components/ui';
import { useSprintView } from '@/hooks/useSprints';
import { links } from '@/lib/links';

interface SprintPageProps {
  /** Shown until the sprint is there. */
  title: string;
  children(view: SprintView): ReactElement;
}

/** Loads the sprint that the address names, for a screen that brings its own frame. */
export function SprintPage({ title, children }: SprintPageProps): ReactElement {
  const read = useSprintView(useLocalSearchParams<{ id: string }>().id);
  if (read.data) return children(read.data);
  return (
    <Screen title={title} parent={links.projects}>
      <Loaded read={read}>{children}</Loaded>
    </Screen>
  );
}
