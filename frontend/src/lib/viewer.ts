import type { Viewer } from '@cockpit/core/offline/projection';
import { useClock } from '@/store/clock';
import { dayInZoneOrLocal } from './deviceDates';

export function viewerAt(userId: string, { now, deviceDay } = useClock.getState()): Viewer {
  return { userId, now, deviceDay, dayIn: (timeZone) => dayInZoneOrLocal(now, timeZone) };
}
