import { rollover } from '@cockpit/core/rules/focus';
import type { Today } from '@cockpit/core/schemas/today';
import { useLayoutEffect, useRef } from 'react';
import { useClock } from '@/store/clock';
import { carryOver } from './useFocusEdits';

/**
 * Carries items over whenever some wait and today has room. That one condition covers launch, a return to the
 * foreground and midnight, with or without a network. It acts before the frame is drawn.
 */
export function useFocusRollover(today: Today | undefined): void {
  const date = useClock(({ deviceDay }) => deviceDay);
  const lastAsked = useRef('');

  useLayoutEffect(() => {
    const placements = today ? rollover(date, today) : [];
    const request = [date, ...placements.map(({ item }) => item.id)].join();
    // A refused rollover puts its items back, and must not be sent again for ever.
    if (placements.length === 0 || request === lastAsked.current) return;
    lastAsked.current = request;
    carryOver(date, placements);
  }, [today, date]);
}
