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

/** `JSON.stringify`, reusing the text of a shared read that is the body, or is in a list at its top. */
export function toJson(body: object): Buffer | string {
  if (isShared(body)) return sharedBytes(body);
  const [name, list] =
    Object.entries(body).find(([, value]) => Array.isArray(value) && isShared(value[0])) ?? [];
  if (!name || !Array.isArray(list) || !list.every(isShared)) return JSON.stringify(body);

  const { [name]: _list, ...rest } = body as Record<string, unknown>;
  const opening = JSON.stringify({ ...rest, [name]: [] }).slice(0, -']}'.length);
  const items = list.flatMap((item, index) => [Buffer.from(index ? ',' : opening), sharedBytes(item)]);
  return Buffer.concat([...items, Buffer.from(']}')]);
}
