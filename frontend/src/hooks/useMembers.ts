import { limits } from '@cockpit/core/rules/limits';
import type { Page } from '@cockpit/core/schemas/pages';
import type { Member } from '@cockpit/core/schemas/teams';
import { useMemo } from 'react';
import type { Api } from '@/lib/api';
import { t } from '@/lib/i18n';
import { shortName } from '@/lib/shortName';
import { useRead } from './useRead';
import { useWorkspace } from './useWorkspace';

export interface Members {
  /** Those who are in the team now. */
  current: Member[];
  /** Of anyone who is or was in the team. */
  nameOf(userId: string | null): string;
  /** For the small print of a row, where a long name would crowd out the rest. */
  shortNameOf(userId: string | null): string;
}

const EVERYONE = { former: true, limit: limits.pageSize.max };

/** With those who left, a team can outgrow one page. */
async function fetchEveryone(api: Api, signal: AbortSignal, cursor?: string): Promise<Page<Member>> {
  const { items, nextCursor } = await api.request('GET /members', { ...EVERYONE, cursor }, { signal });
  const rest = nextCursor ? (await fetchEveryone(api, signal, nextCursor)).items : [];
  return { items: [...items, ...rest], nextCursor: null };
}

export function useMembers(): Members {
  const { api } = useWorkspace();
  const everyone = useRead('GET /members', EVERYONE, { fetch: (signal) => fetchEveryone(api, signal) }).data
    ?.items;
  return useMemo(() => {
    const names = new Map(everyone?.map(({ userId, displayName }) => [userId, displayName]));
    const nameOf: Members['nameOf'] = (userId) =>
      userId ? (names.get(userId) ?? (everyone ? t('common.formerMember') : '')) : t('common.unassigned');
    return {
      current: everyone?.filter(({ leftAt }) => !leftAt) ?? [],
      nameOf,
      shortNameOf: (userId) => shortName(nameOf(userId)),
    };
  }, [everyone]);
}
