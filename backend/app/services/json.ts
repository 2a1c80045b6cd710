import type { OutgoingHttpHeaders } from 'node:http';
import type { FastifyReply } from 'fastify';

const written = new WeakMap<object, Buffer>();

/** A shared read, such as a sprint view, is frozen, and so can be turned into JSON once for everyone. */
function isShared(value: unknown): value is object {
  return typeof value === 'object' && value !== null && Object.isFrozen(value);
}

function sharedBytes(value: object): Buffer {
  const bytes = written.get(value) ?? Buffer.from(JSON.stringify(value));
  written.set(value, bytes);
  return bytes;
}

/** `JSON.stringify` in parts, reusing the text of a shared read that is the body, or is in a list at its top. */
function jsonParts(body: object): (Buffer | string)[] {
  if (isShared(body)) return [sharedBytes(body)];
  const [name, list] =
    Object.entries(body).find(([, value]) => Array.isArray(value) && isShared(value[0])) ?? [];
  if (!name || !Array.isArray(list) || !list.every(isShared)) return [JSON.stringify(body)];

  const { [name]: _list, ...rest } = body as Record<string, unknown>;
  const opening = JSON.stringify({ ...rest, [name]: [] }).slice(0, -']}'.length);
  return [...list.flatMap((item, index) => [index ? ',' : opening, sharedBytes(item)]), ']}'];
}

export function sendJson(reply: FastifyReply, body: object): FastifyReply {
  const parts = jsonParts(body);
  reply.type('application/json; charset=utf-8');
  if (parts.length === 1) return reply.send(parts[0]);

  // Joining the parts would copy every sprint for each request, and such copies set off full garbage collections.
  const length = parts.reduce((sum, part) => sum + Buffer.byteLength(part), 0);
  const { raw } = reply.header('content-length', length).hijack();
  raw.writeHead(reply.statusCode, reply.getHeaders() as OutgoingHttpHeaders).cork();
  for (const part of parts) raw.write(part);
  raw.end();
  return reply;
}
