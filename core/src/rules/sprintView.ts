import type { SprintView } from '../schemas/sprintView';
import { computeBudget } from './budget';
import { computeBurndown } from './burndown';
import type { Day } from './dates';

export type SprintRows = Omit<SprintView, 'today' | 'burndown' | 'budget'>;

/** Server and app both work a sprint's figures out here. A closed sprint keeps the chart that it closed with. */
export function withFigures(rows: SprintRows, today: Day): SprintView {
  return {
    ...rows,
    today,
    burndown: rows.snapshot?.burndown ?? computeBurndown(rows, today),
    budget: computeBudget(rows.sprint, rows.spend),
  };
}
