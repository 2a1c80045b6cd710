import { splitRouteKey } from '@cockpit/core/api/address';
import { routeTable } from '@cockpit/core/api/routes';
import type { TableName } from '@cockpit/core/schemas/tables';
import type * as z from 'zod';
import { jsonSchemaOf } from '../../app/services/openApi';
import type { Rows } from './rows';

type JsonSchema = z.core.JSONSchema.BaseSchema;
type Input = Record<string, unknown>;

const TEXTS = ['Sample text', '12', 'EUR', '123456', 'someone@example.com', 'Europe/Paris', 'true'];
const PEOPLE = /^(user|assignee|reviewer|author|actor)Id$/;
const TABLES_BY_WORD: Record<string, TableName> = {
  designItem: 'designs',
  specDoc: 'docs',
  sourceRun: 'testRuns',
  carryToSprint: 'sprints',
  ref: 'tasks',
};

/** The rows that an id field means: `sprintId` is a sprint's, and `id` under /test-cases a test case's. */
function rowsFor(field: string, route: string, rows: Rows) {
  const resource = splitRouteKey(route).path.split('/')[1]!;
  const word = /^ids?$/.test(field)
    ? resource.replace(/-(\w)/g, (_, letter) => letter.toUpperCase())
    : field.replace(/Ids?$/, '');
  const names = Object.keys(rows) as TableName[];
  const table = PEOPLE.test(field)
    ? 'members'
    : (TABLES_BY_WORD[word] ??
      names.find((name) => name === `${word}s`) ??
      names.find((name) => name.startsWith(word)));
  const closed = rows.sprints.filter(({ state }) => state === 'closed').map(({ id }) => id);
  return (table ? rows[table] : [])
    .filter(({ id, sprintId, state }) => state !== 'draft' && !closed.includes(sprintId ?? id))
    .toSorted((a, b) => Number(a.seq) - Number(b.seq));
}

function candidates(schema: JsonSchema, field: string, route: string, rows: Rows, today: string): unknown[] {
  const within = (inner: unknown, name = field) => candidates(inner as JsonSchema, name, route, rows, today);
  if (schema.enum) return schema.enum;
  if (schema.const !== undefined) return [schema.const];
  if (schema.type === 'null') return [null];
  if (schema.anyOf)
    return schema.anyOf.flatMap((option) => within(option)).filter((value) => value !== undefined);
  if (schema.format === 'uuid') return [rowsFor(field, route, rows)[0]?.id];
  if (schema.format === 'date') return [field === 'endDate' ? today.replace(/\d\d$/, '28') : today];
  if (schema.format === 'date-time') return [`${today}T15:00:00.000Z`];
  if (field === 'imageUrl') return [rows.designs[0]?.imageUrl];
  if (schema.type === 'integer' || schema.type === 'number') return [Math.max(schema.minimum ?? 1, 1)];
  if (schema.type === 'boolean') return [true];
  if (schema.prefixItems) return [schema.prefixItems.map((item) => within(item)[0])];
  if (schema.type === 'array') return within(schema.items).map((item) => [item]);
  if (schema.type !== 'object') return TEXTS;
  return [
    Object.fromEntries(
      (schema.required ?? []).map((name) => [name, within(schema.properties![name], name)[0]]),
    ),
  ];
}

export function inputFields(route: string) {
  return Object.keys(jsonSchemaOf(routeTable.get(route)!.input, 'input').properties ?? {});
}

/** An input that a route's schema accepts, whose ids are those of `rows`. It has the required fields and `extra`. */
export function generateInput(route: string, rows: Rows, today: string, extra: string[] = []): Input {
  const schema = routeTable.get(route)!.input;
  const { properties = {}, required = [] } = jsonSchemaOf(schema, 'input');
  const input: Input = {};
  for (const field of [...required, ...extra]) {
    const fits = (value: unknown) =>
      !schema.safeParse({ ...input, [field]: value }).error?.issues.some(({ path }) => path[0] === field);
    const options = candidates(properties[field] as JsonSchema, field, route, rows, today);
    if (!options.some(fits)) throw new Error(`Teach generatedInputs.ts a value for ${field} of ${route}`);
    input[field] = options.find(fits);
  }
  return input;
}
