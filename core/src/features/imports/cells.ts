import { limits } from '../../rules/limits';
import { shorten } from '../../rules/shorten';
import type { TaskStatus } from '../../schemas/tasks';
import type { Member } from '../../schemas/teams';
import { bareWords } from './headers';

/** A cell's value and, when that isn't quite what the cell said, why. */
export interface Reading<Value> {
  value: Value;
  flag?: string;
}

const NUMBER = /^\+?(\d+(?:[.,]\d*)?|[.,]\d+)$/;
// Linear, like our own export, puts a quote before a cell that a spreadsheet would run as a formula.
const FORMULA_GUARD = /^'(?=[=+\-@＝＋－＠])/;

export const isNumeric = (cell: string): boolean => NUMBER.test(cell);

export const quoted = (cell: string): string => `“${shorten(cell, 40)}”`;

export function readTitle(cell: string): Reading<string> {
  const title = cell
    .replace(FORMULA_GUARD, '')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
  const value = shorten(title, limits.title);
  return value === title ? { value } : { value, flag: `The title is cut to ${limits.title} characters` };
}

export function readPoints(cell: string): Reading<number> {
  const text = cell
    .normalize('NFKC')
    .replace(/^'/, '')
    .replace(/(?:pts?|points?|sp)$/i, '')
    .trim();
  if (/^[-–—]?$/.test(text)) return { value: 0 };
  if (!isNumeric(text))
    return { value: 0, flag: `${quoted(cell)} isn’t a number of points, so it has no estimate` };
  const points = Number(text.replace(',', '.'));
  if (points > limits.taskPoints) {
    return {
      value: limits.taskPoints,
      flag: `${quoted(cell)} is over the limit, so it has ${limits.taskPoints} points`,
    };
  }
  const value = Math.ceil(points);
  return value === points
    ? { value }
    : { value, flag: `Points are whole, so ${quoted(cell)} is rounded up to ${value}` };
}

const STATUS_NAMES: Record<TaskStatus, string> = {
  todo: `To do, Backlog, Open, New, Triage, Ready, Planned, Not started, Unstarted, Reopened, Selected for development,
    No status, No, False, 0, Aufgaben, Zu erledigen, Offen, À faire, Por hacer, Tareas por hacer, A fazer`,
  doing: `Doing, In progress, Started, In review, Review, Code review, Testing, In testing, QA, In QA, WIP, Active,
    In Arbeit, En cours, En curso, Em andamento`,
  done: `Done, Closed, Resolved, Complete, Completed, Finished, Fixed, Merged, Shipped, Released, Deployed, Canceled,
    Cancelled, Duplicate, Won’t do, Won’t fix, Rejected, Archived, Not planned, Yes, True, X, 1, Fertig, Erledigt,
    Geschlossen, Terminé, Fermé, Listo, Hecho, Finalizada, Concluído`,
};
const statusByName = new Map(
  Object.entries(STATUS_NAMES).flatMap(([status, names]) =>
    names.split(',').map((name) => [bareWords(name), status as TaskStatus] as const),
  ),
);

export function readStatus(cell: string): Reading<TaskStatus> {
  if (!cell) return { value: 'todo' };
  const value = /^[✓✔✅☑]\uFE0F?$/u.test(cell) ? 'done' : statusByName.get(bareWords(cell));
  return value
    ? { value }
    : { value: 'todo', flag: `The status ${quoted(cell)} isn’t known, so it starts in To do` };
}

export type Assignable = Pick<Member, 'userId' | 'displayName' | 'email'>;

/** Finds a member by address, name, login or first name. A name that fits two people fits nobody. */
export function assigneeReader(members: readonly Assignable[]): (cell: string) => Reading<string | null> {
  const spellings: ((member: Assignable) => string | undefined)[] = [
    ({ email }) => email,
    ({ displayName }) => displayName,
    ({ email }) => email.split('@')[0],
    ({ displayName }) => displayName.split(' ')[0],
  ];
  const fits = new Map<string, Assignable[]>();
  for (const spell of spellings.reverse()) {
    const names = members.map((member) => bareWords(spell(member) ?? ''));
    for (const name of names)
      if (name)
        fits.set(
          name,
          members.filter((_, index) => names[index] === name),
        );
  }

  return (cell) => {
    if (!cell || /^(unassigned|none|nobody|-)$/i.test(cell)) return { value: null };
    const names = cell.split(/[,;]/, 10).map(bareWords).filter(Boolean);
    const asLastNameFirst = fits.get([...names].reverse().join(''));
    const [member, other] = asLastNameFirst ?? names.map((name) => fits.get(name)).find(Boolean) ?? [];
    if (!member) return { value: null, flag: `${quoted(cell)} isn’t in the team, so it’s unassigned` };
    if (other) return { value: null, flag: `${quoted(cell)} fits more than one person, so it’s unassigned` };
    if (asLastNameFirst) return { value: member.userId };
    return { value: member.userId, flag: `A task has one assignee, so it goes to ${member.displayName}` };
  };
}
