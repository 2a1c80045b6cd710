import { create } from 'zustand';
import type { Workspace } from '@/lib/workspace';

interface AccountState {
  /** False until the stored sign-in has been looked for. */
  isRestored: boolean;
  workspace: Workspace | null;
  /** The link that was open when sign-in was asked for. */
  returnTo: string | null;
  /** Where to sign in: empty on the web, and null on a phone until its address is entered. */
  serverUrl: string | null;
  /** Whether the last sign-in was ended by the server, and not by the person. */
  hasExpired: boolean;
}

export const useAccount = create<AccountState>(() => ({
  isRestored: false,
  workspace: null,
  returnTo: null,
  serverUrl: null,
  hasExpired: false,
}));

/** For edits and services, which run only while someone is signed in. */
export function currentWorkspace(): Workspace {
  const { workspace } = useAccount.getState();
  if (!workspace) throw new Error('Nobody is signed in');
  return workspace;
}
