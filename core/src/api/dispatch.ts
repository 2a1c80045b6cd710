import type * as z from 'zod';
import type { Ports } from '../ports';
import { DAY_MS, shiftInstant, type Instant } from '../rules/dates';
import { limits } from '../rules/limits';
import { DuplicateRowError } from '../store/engine';
import { globalStore } from '../store/stores';
import { authenticate, type Credentials } from './authenticate';
import type { Caller, MemberContext, TeamScope } from './context';
import { ApiError, conflict, forbidden, invalid, notFound, notSignedIn } from './errors';
import { onceForKey, type Answer } from './receipts';
import type { Route } from './route';
import { openTeamScope, writeTeam } from './teamScope';

export interface ApiRequest extends Credentials {
  /** The route's key, such as `PATCH /tasks/:id`. */
  route: string;
  input: unknown;
  clientAddress: string;
  idempotencyKey?: string;
  editAgeMs?: number;
  /** Called once the sender is known and before any work. It throws to turn the request away. */
  admit?(caller: Caller | null): void | Promise<void>;
}

const noTeam = (): ApiError => forbidden('no_team', 'Create or join a team first');

/** Throws a 422 that names the first field at fault. */
export function parseInput<Parsed>(schema: z.ZodType<Parsed>, input: unknown): Parsed {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join('.');
  throw invalid(field || undefined, issue?.message ?? 'This request isn’t valid');
}

async function answerWith(
  route: Route,
  context: Parameters<Route['run']>[0],
  input: unknown,
): Promise<Answer> {
  const body = await route.run(context, input);
  if (!route.output) return { status: 204, body: undefined };
  return { status: route.statusFor?.(body) ?? route.status ?? 200, body };
}

function editTime(now: Instant, editAgeMs = 0): Instant {
  return shiftInstant(now, -Math.min(Math.max(editAgeMs || 0, 0), limits.editAgeDays * DAY_MS));
}

async function asMember(
  ports: Ports,
  scope: TeamScope,
  caller: Caller,
  route: Route,
): Promise<MemberContext> {
  const member = await scope.store.members.get(caller.user.id);
  if (!member || member.leftAt) throw noTeam();
  if (route.access === 'lead' && member.role !== 'lead')
    throw forbidden('lead_only', 'Only a Lead can do this');
  return { ...scope, ...caller, ports, member };
}

async function run(ports: Ports, route: Route, request: ApiRequest): Promise<Answer> {
  const now = ports.clock.now().toISOString();
  const global = globalStore(ports.engine);
  const caller = await authenticate(ports, request);
  await request.admit?.(caller);
  const context = { ports, global, now, clientAddress: request.clientAddress, caller };
  if (route.access === 'public') return answerWith(route, context, parseInput(route.input, request.input));
  if (!caller) throw notSignedIn();

  const isWrite = !request.route.startsWith('GET ') && !route.readOnly;
  const isRecorded = isWrite && !request.route.includes(' /auth/');
  const userId = caller.user.id;
  const keyed = { key: isRecorded ? request.idempotencyKey : undefined, userId, route: request.route, now };
  if (route.access === 'user') {
    const input = parseInput(route.input, request.input);
    return onceForKey(global, ports.secrets, { ...keyed, teamId: null, input }, () =>
      answerWith(route, { ...context, ...caller }, input),
    );
  }

  const teamId = caller.user.currentTeamId;
  if (!teamId) throw noTeam();
  const inTeam = async (scope: TeamScope): Promise<Answer> => {
    const memberContext = await asMember(ports, scope, caller, route);
    const input = parseInput(route.input, request.input);
    return onceForKey(scope.global, ports.secrets, { ...keyed, teamId, input }, () =>
      answerWith(route, memberContext, input),
    );
  };
  if (isWrite) {
    return writeTeam(
      ports,
      { teamId, actorId: userId, now, editedAt: editTime(now, request.editAgeMs) },
      inTeam,
    );
  }
  return inTeam(openTeamScope(ports, await global.teams.require(teamId), { now }));
}

/**
 * Takes a request through sign-in, role, validation, idempotency and its use case. Every host calls this:
 * HTTP, sockets and the stand-in. A refusal is thrown as an `ApiError`.
 */
export async function dispatch(ports: Ports, route: Route | undefined, request: ApiRequest): Promise<Answer> {
  if (!route) throw notFound();
  try {
    return await run(ports, route, request);
  } catch (error) {
    throw error instanceof DuplicateRowError ? conflict('duplicate', 'This already exists') : error;
  }
}
