import type { Me, Role, Team } from '@cockpit/core/schemas/teams';
import type { User } from '@cockpit/core/schemas/accounts';
import { createContext, use } from 'react';
import { useRead, type Read } from './useRead';

export interface Teammate {
  user: User;
  team: Team;
  role: Role;
  isLead: boolean;
}

export const TeammateContext = createContext<Teammate | null>(null);

export function useMeRead(): Read<Me> {
  return useRead('GET /me', {});
}

/** The signed-in user and their team, which every screen behind the sign-in can count on. */
export function useMe(): Teammate {
  const me = use(TeammateContext);
  if (!me) throw new Error('This screen needs a team');
  return me;
}
