import type { Today } from '@cockpit/core/schemas/today';
import { useClock } from '@/store/clock';
import { useRead, type Read } from './useRead';

export function useToday(): Read<Today> {
  return useRead('GET /today', { date: useClock(({ deviceDay }) => deviceDay) }, { cacheAs: {} });
}
