import { buildLabel } from '../../rules/builds';
import type { Page, PageRequest } from '../../schemas/pages';
import type { LinkTarget, LinkType } from '../../schemas/threads';
import type { Where } from '../../store/engine';
import { listPage, NEWEST_FIRST } from '../../store/paging';
import type { TeamStore } from '../../store/stores';
import type { Table } from '../../store/table';

type Among = { projectId: string; id?: string };

/** A project's items of one type, newest first, that the whole team can open. */
export function listLinkTargets(
  store: TeamStore,
  type: LinkType,
  among: Among,
  request: PageRequest,
): Promise<Page<LinkTarget>> {
  async function from<Row extends { id: string; seq: number }, Column extends keyof Row & string>(
    table: Table<Row>,
    columns: Column[],
    titleOf: (row: Pick<Row, Column>) => string,
    where: Where<Row> = {},
  ): Promise<Page<LinkTarget>> {
    const list: Table<Row>['list'] = (query) =>
      table.pick(['id', 'seq', ...columns], query) as Promise<Row[]>;
    const page = await listPage<Row>(
      { list },
      { where: { ...where, ...among }, orderBy: NEWEST_FIRST },
      request,
    );
    return { ...page, items: page.items.map((row) => ({ id: row.id, title: titleOf(row) })) };
  }
  const titled = ({ title }: { title: string }): string => title;

  const sources: Record<LinkType, () => Promise<Page<LinkTarget>>> = {
    task: () => from(store.tasks, ['title'], titled),
    bug: () => from(store.bugs, ['title'], titled),
    doc: () => from(store.docs, ['title'], titled),
    design: () => from(store.designs, ['title'], titled),
    test_case: () => from(store.testCases, ['title'], titled),
    release: () => from(store.releases, ['version'], ({ version }) => version),
    change_request: () => from(store.changeRequests, ['title'], titled, { state: { not: 'draft' } }),
    build: () => from(store.builds, ['platform', 'version', 'buildNumber'], buildLabel, { deletedAt: null }),
  };
  return sources[type]();
}
