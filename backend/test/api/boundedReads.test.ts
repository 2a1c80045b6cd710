import { dispatch } from '@cockpit/core/api/dispatch';
import { routeTable } from '@cockpit/core/api/routes';
import type { TableName } from '@cockpit/core/schemas/tables';
import type { Engine } from '@cockpit/core/store/engine';
import { afterAll, expect, it } from 'vitest';
import { generateInput, inputFields } from '../support/generatedInputs';
import { openSampleServer, SAMPLE_TODAY } from '../support/sampleServer';

const { server, lead, teamRows } = await openSampleServer();
afterAll(server.close);
const rows = await teamRows();

/** The columns that keep a query short however old the team is. An id, or a list of ids, always does. */
const BOUNDED_BY: Partial<Record<TableName, string[]>> = {
  members: [],
  projects: [],
  sprints: ['state'],
  tasks: ['sprintId'],
  spend: ['sprintId'],
  events: ['sprintId'],
  changeRequests: ['sprintId'],
  focusItems: ['userId', 'date'],
  pins: ['designItemId'],
};

it.each([...routeTable].filter(([key]) => key.startsWith('GET ')))(
  '%s loads no list that grows with the team’s history',
  async (key, route) => {
    const unbounded: string[] = [];
    const engine: Engine = {
      ...server.ports.engine,
      select(table, selection) {
        const { where, limit } = selection;
        const isBounded = limit !== undefined || where.id || BOUNDED_BY[table]?.every((name) => where[name]);
        if (!isBounded) unbounded.push(table);
        return server.ports.engine.select(table, selection);
      },
    };
    const ids = inputFields(key).filter((field) => field === 'sprintId');
    const input = generateInput(key, rows, SAMPLE_TODAY, ids);
    const request = { route: key, input, token: lead.token, clientAddress: 'test' };
    expect((await dispatch({ ...server.ports, engine }, route, request)).status).toBe(200);
    expect(unbounded).toEqual([]);
  },
);
