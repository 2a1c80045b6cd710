import { limits } from '@cockpit/core/rules/limits';
import type { Member } from '@cockpit/core/schemas/teams';
import { useMemo } from 'react';
import { t } from '@/lib/i18n';
import { useRead } from './useRead';

export interface Members {
  /** Those who are in the team now. */
  current: Member[];
  /** Of anyone who is or was in the team. */
  nameOf(userId: string | null): string;
}

export function useMembers(): Members {
  const everyone = useRead('GET /members', { former: true, limit: limits.pageSize.max }).data?.items;
  return useMemo(() => {
    const names = new Map(everyone?.map(({ userId, displayName }) => [userId, displayName]));
    return {
      current: everyone?.filter(({ leftAt }) => !leftAt) ?? [],
      nameOf: (userId) =>
        userId ? (names.get(userId) ?? (everyone ? t('common.formerMember') : '')) : t('common.unassigned'),
    };
  }, [everyone]);
}
