import { useState } from 'react';
import { explainProblem } from '@/lib/problems';

export interface Action {
  run(work: () => Promise<unknown>): Promise<void>;
  isBusy: boolean;
  /** Why the last run failed, fit to show. */
  problem: string | undefined;
}

/** For a button outside a form that waits for the server. */
export function useAction(): Action {
  const [state, setState] = useState<Omit<Action, 'run'>>({ isBusy: false, problem: undefined });
  const [run] = useState(() => async (work: () => Promise<unknown>) => {
    setState({ isBusy: true, problem: undefined });
    const problem = await work().then(() => undefined, explainProblem);
    setState({ isBusy: false, problem });
  });
  return { ...state, run };
}
