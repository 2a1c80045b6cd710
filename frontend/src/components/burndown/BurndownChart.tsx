import type { Day } from '@cockpit/core/rules/dates';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, type ViewProps, type ViewStyle } from 'react-native';
import { ChartArea } from '@/components/charts/ChartArea';
import { formatDay, formatDayRange } from '@/lib/format';
import { t } from '@/lib/i18n';
import { burndownChartData } from './burndownSeries';
import { DayDetail } from './DayDetail';
import { formatTenths, type Verdict } from './verdict';

const DRAG_FROM = 8;
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Enter: 0,
  ' ': 0,
};
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const scrubbable =
  Platform.OS === 'web' && ({ touchAction: 'pan-y', cursor: 'pointer', userSelect: 'none' } as ViewStyle);

/** A tap, a sideways drag, the arrow keys or a screen reader's swipe picks a day. An upward drag still scrolls. */
export function BurndownChart({ view, verdict }: { view: SprintView; verdict: Verdict }): ReactElement {
  const { sprint, burndown } = view;
  const { days } = burndown;
  const [selectedDay, setSelectedDay] = useState<Day | null>(null);
  const touch = useRef({ startX: 0, isDragging: false });
  const selected = days.find(({ date }) => date === selectedDay);
  const current = selected ?? days.findLast(({ remaining }) => remaining !== null) ?? days[0];
  const index = current ? days.indexOf(current) : 0;
  const select = (position: number): void => setSelectedDay(days[position]?.date ?? selectedDay);

  const surface = (dayAt: (offset: number) => number): ViewProps => ({
    role: 'slider',
    tabIndex: 0,
    style: scrubbable,
    'aria-label': t('burndown.chart.summary', {
      total: burndown.total,
      remaining: burndown.remaining,
      dates: formatDayRange(sprint.startDate, sprint.endDate),
      verdict: verdict.headline,
    }),
    'aria-valuemin': 1,
    'aria-valuemax': days.length,
    'aria-valuenow': index + 1,
    'aria-valuetext':
      current &&
      t(current.remaining === null ? 'burndown.chart.futureDay' : 'burndown.chart.day', {
        ...current,
        date: formatDay(current.date, 'full'),
        ideal: formatTenths(current.ideal),
      }),
    accessibilityActions: STEP_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      select(index + (nativeEvent.actionName === 'increment' ? 1 : -1)),
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) =>
      void (touch.current = { startX: nativeEvent.pageX, isDragging: false }),
    onResponderMove({ nativeEvent }) {
      touch.current.isDragging ||= Math.abs(nativeEvent.pageX - touch.current.startX) > DRAG_FROM;
      if (touch.current.isDragging) select(dayAt(nativeEvent.locationX));
    },
    onResponderTerminationRequest: () => !touch.current.isDragging,
    onResponderRelease: ({ nativeEvent }) => select(dayAt(nativeEvent.locationX)),
    ...{
      onKeyDown(event: KeyboardEvent): void {
        const step = KEY_STEPS[event.key];
        if (step === undefined) return;
        event.preventDefault();
        select(index + step);
      },
    },
  });

  const forecast = verdict.standing === 'closed' ? null : verdict.pace.forecast;
  return (
    <>
      <ChartArea data={burndownChartData(view, forecast)} selectedDay={selectedDay} surface={surface} />
      {selected && (
        <DayDetail
          view={view}
          day={selected}
          onStep={(step) => select(index + step)}
          onClose={() => setSelectedDay(null)}
        />
      )}
    </>
  );
}
