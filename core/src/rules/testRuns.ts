import type { StepResult, TestRun } from '../schemas/qa';
import type { Instant } from './dates';
import { limits } from './limits';
import { shorten } from './shorten';

export type RunOutcome = 'running' | 'passed' | 'failed' | 'skipped';

/** One step a line. Blank lines, and the numbers or bullets of a pasted list, are left out. */
export function readSteps(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(/^(\d{1,3}[.)]|[-*•])\s+/, ''))
    .filter(Boolean);
}

/** The fields that marking the next step sets. Marking the last one finishes the run. */
export function markNextStep(
  run: Pick<TestRun, 'steps' | 'results'>,
  result: StepResult,
  at: Instant,
): Pick<TestRun, 'results' | 'finishedAt'> {
  const results = [...run.results, result];
  return { results, finishedAt: results.length === run.steps.length ? at : null };
}

export function runOutcome({ results, finishedAt }: Pick<TestRun, 'results' | 'finishedAt'>): RunOutcome {
  if (!finishedAt) return 'running';
  if (results.includes('fail')) return 'failed';
  return results.includes('pass') ? 'passed' : 'skipped';
}

/** A bug's title and steps for a failed step, counted from 1: that step, after as many before it as fit. */
export function bugFromStep(
  run: Pick<TestRun, 'title' | 'steps'>,
  step: number,
): { title: string; steps: string } {
  const lines = run.steps.slice(0, step).map((text, index) => `${index + 1}. ${text}`);
  while (lines.join('\n').length > limits.description) lines.shift();
  return {
    title: shorten(`${shorten(run.title, limits.name)}, step ${step}: ${run.steps[step - 1]}`, limits.title),
    steps: lines.join('\n'),
  };
}
