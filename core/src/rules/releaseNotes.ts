import type { ReleaseView } from '../schemas/releases';

export interface NotesWording {
  finished: string;
  changes: string;
  more(count: number): string;
}

/** Plain text from a release's finished tasks and approved changes. It is empty while there are none. */
export function draftReleaseNotes(
  { path, tally }: Pick<ReleaseView, 'path' | 'tally'>,
  wording: NotesWording,
): string {
  const finished = path.tasks.filter(({ status }) => status === 'done').map(({ title }) => title);
  const unlisted = tally.tasksDone - finished.length;
  const approved = path.changeRequests.filter(({ state }) => state === 'approved').map(({ title }) => title);
  const section = (heading: string, lines: string[]): string[] =>
    lines.length > 0 ? [[heading, ...new Set(lines.map((line) => `• ${line}`))].join('\n')] : [];
  return [
    ...section(wording.finished, unlisted > 0 ? [...finished, wording.more(unlisted)] : finished),
    ...section(wording.changes, approved),
  ].join('\n\n');
}
