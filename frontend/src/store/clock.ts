import { MINUTE_MS, type Day, type Instant, type Moment } from '@cockpit/core/rules/dates';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { dayInZoneOrLocal, localDay } from '@/lib/deviceDates';

let serverAheadMs = 0;

/** By the server's clock, as far as it is known. */
export function currentInstant(): Instant {
  return new Date(Date.now() + serverAheadMs).toISOString();
}

export function currentMoment(timeZone: string): Moment {
  const at = currentInstant();
  return { at, day: dayInZoneOrLocal(at, timeZone) };
}

export interface ClockReading {
  now: Instant;
  deviceDay: Day;
}

const read = (): ClockReading => ({ now: currentInstant(), deviceDay: localDay(new Date()) });
const tick = (): void => useClock.setState(read());

/** Moves on each minute and on return to the foreground. Screens read the time here, never from `Date`. */
export const useClock = create<ClockReading>(read);

export function noteServerTime(serverTime: Instant): void {
  const aheadMs = Date.parse(serverTime) - Date.now();
  // Smaller differences are the network's delay.
  if (Math.abs(aheadMs - serverAheadMs) < MINUTE_MS) return;
  serverAheadMs = aheadMs;
  tick();
}

export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tickOnTheMinute = (): void => {
    tick();
    timer = setTimeout(tickOnTheMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tickOnTheMinute();
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && tick());
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
