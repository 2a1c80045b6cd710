import { useCallback } from 'react';
import { useStore } from 'zustand';
import { explainProblem } from '@/lib/problems';
import { storageKeys } from '@/lib/storageKeys';
import type { Workspace } from '@/lib/workspace';
import { showSnack } from '@/store/snackbar';
import { useWorkspace } from './useWorkspace';

export function setPreference({ preferences, shelf }: Workspace, name: string, value: unknown): void {
  preferences.setState({ [name]: value });
  shelf
    .put(storageKeys.preferences, preferences.getState())
    .catch((error: unknown) => showSnack({ message: explainProblem(error), isProblem: true }));
}

/** A small value that this device remembers for this user. */
export function usePreference<Value>(name: string, initial: Value): [Value, (value: Value) => void] {
  const workspace = useWorkspace();
  const value = useStore(workspace.preferences, (all) => all[name]) as Value | undefined;
  return [value ?? initial, useCallback((next) => setPreference(workspace, name, next), [workspace, name])];
}
