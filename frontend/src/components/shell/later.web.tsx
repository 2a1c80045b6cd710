import { useEffect, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { create } from 'zustand';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { UnreachableError } from '@/lib/api';
import { explainProblem } from '@/lib/problems';
import { whenSettled } from '@/lib/firstScreen';
import { showSnack } from '@/store/snackbar';
import type { LaterParts } from './later';

const useDownload = create<{ parts: LaterParts | null; error: Error | null }>(() => ({
  parts: null,
  error: null,
}));

async function download(): Promise<void> {
  if (useDownload.getState().parts) return;
  useDownload.setState({ error: null });
  useDownload.setState(
    await import('./laterParts').then(
      (parts) => ({ parts }),
      () => ({ error: new UnreachableError() }),
    ),
  );
}

/** If the server answers and the download still fails, it has a newer build, without this one's files. */
async function retry(): Promise<void> {
  await download();
  if (useDownload.getState().parts) return;
  const health = await fetch('/api/health').catch(() => null);
  if (health?.ok) location.reload();
}

function awaiting<Name extends keyof LaterParts>(name: Name, Meanwhile: ComponentType): LaterParts[Name] {
  return function Later(props: object): ReactElement {
    const Part = useDownload(({ parts }) => parts?.[name]) as ComponentType | undefined;
    useEffect(() => void download(), []);
    return Part ? <Part {...props} /> : <Meanwhile />;
  } as LaterParts[Name];
}

function NothingYet(): ReactNode {
  useEffect(
    () =>
      useDownload.subscribe(
        ({ error }) => error && showSnack({ message: explainProblem(error), isProblem: true }),
      ),
    [],
  );
  return null;
}

function WaitingScreen(): ReactElement {
  const error = useDownload((state) => state.error);
  const status = error ? 'failed' : 'loading';
  return (
    <Screen>
      <Loaded read={{ data: undefined, status, error, refetch: retry }}>{() => null}</Loaded>
    </Screen>
  );
}

export function later<Name extends keyof LaterParts>(name: Name): LaterParts[Name] {
  return awaiting(name, NothingYet);
}

export function laterScreen<Name extends keyof LaterParts>(name: Name): LaterParts[Name] {
  return awaiting(name, WaitingScreen);
}

export function preloadLaterParts(): void {
  void whenSettled().then(download);
}
