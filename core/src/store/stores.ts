import type { GlobalTableName, RowOf, TableName, TeamTableName } from '../schemas/tables';
import type { Engine } from './engine';
import { Table } from './table';
import type { Written } from './written';

type Store<Name extends TableName> = { readonly [Each in Name]: Table<RowOf<Each>> };

export type TeamStore = Store<TeamTableName>;
export type GlobalStore = Store<GlobalTableName>;

function openStore<Name extends TableName>(
  engine: Engine,
  teamId: string | null,
  written?: Written,
): Store<Name> {
  return new Proxy({} as Store<Name>, {
    get: (_, name) => (name === 'then' ? undefined : new Table(engine, name as Name, teamId, written)),
  });
}

export function teamStore(engine: Engine, teamId: string, written?: Written): TeamStore {
  return openStore(engine, teamId, written);
}

export function globalStore(engine: Engine, written?: Written): GlobalStore {
  return openStore(engine, null, written);
}

/** Every team's rows at once, for upkeep. No use case has it. */
export function everyTeamStore(engine: Engine): TeamStore {
  return openStore(engine, null);
}
