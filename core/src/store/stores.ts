import type { GlobalTableName, RowOf, TableName, TeamTableName } from '../schemas/tables';
import type { Engine } from './engine';
import { Table } from './table';

type Store<Name extends TableName> = { readonly [Each in Name]: Table<RowOf<Each>> };

export type TeamStore = Store<TeamTableName>;
export type GlobalStore = Store<GlobalTableName>;

function openStore<Name extends TableName>(
  engine: Engine,
  teamId: string | null,
  touched?: Set<TableName>,
): Store<Name> {
  return new Proxy({} as Store<Name>, {
    get: (_, name) => (name === 'then' ? undefined : new Table(engine, name as Name, teamId, touched)),
  });
}

export function teamStore(engine: Engine, teamId: string, touched?: Set<TableName>): TeamStore {
  return openStore(engine, teamId, touched);
}

export function globalStore(engine: Engine, touched?: Set<TableName>): GlobalStore {
  return openStore(engine, null, touched);
}

/** Every team's rows at once, for upkeep. No use case has it. */
export function everyTeamStore(engine: Engine): TeamStore {
  return openStore(engine, null);
}
