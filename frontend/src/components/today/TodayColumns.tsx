import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { Today } from '@cockpit/core/schemas/today';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BurndownCard } from '@/components/burndown/BurndownCard';
import { FocusSection } from '@/components/focus/FocusSection';
import { BudgetCard } from '@/components/spend/BudgetCard';
import { Card, Column, SideBySide } from '@/components/ui';
import { useIsWide } from '@/hooks/useIsWide';
import { NoSprint } from './NoSprint';
import { AroundTheTeam, ComingUp } from './TeamSections';

export function TodayColumns({ today, view }: { today: Today; view: SprintView | undefined }): ReactElement {
  const isWide = useIsWide();
  // The chart and the focus list paint first, at launch and after each tick.
  const rest = useDeferredValue<Today | null>(today, null);
  const budgeted = useDeferredValue<SprintView | null | undefined>(view, null);
  const comingUp = rest && <ComingUp nextDemo={rest.nextDemo} />;
  return (
    <SideBySide>
      <Column gap="xxl">
        <Column>
          {view ? <BurndownCard view={view} /> : <NoSprint />}
          {budgeted?.budget && <BudgetCard view={budgeted} />}
          {budgeted === null && view?.budget && <Card tone="warm" style={styles.budgetToCome} />}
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

const styles = StyleSheet.create({ budgetToCome: { height: 240 } });
