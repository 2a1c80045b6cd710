import sharp from 'sharp';
import type { Person, TestServer } from './server';

/** 128 by 64, red on the left and blue on the right. */
export function twoColours() {
  const blue = { create: { width: 64, height: 64, channels: 3, background: 'blue' } } as const;
  return sharp({ create: { width: 128, height: 64, channels: 3, background: 'red' } }).composite([
    { input: blue, left: 64, top: 0 },
  ]);
}

export async function upload(
  { app }: Pick<TestServer, 'app'>,
  { token }: Pick<Person, 'token'>,
  bytes: Uint8Array,
  { field = 'file', headers = {} } = {},
) {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(bytes)], { type: 'image/png' }), 'mockup.png');
  const encoded = new Response(form);
  const response = await app.inject({
    method: 'POST',
    url: '/api/uploads',
    payload: Buffer.from(await encoded.arrayBuffer()),
    headers: {
      'content-type': encoded.headers.get('content-type')!,
      ...(token ? { authorization: `Bearer ${token}` } : {}),
      ...headers,
    },
  });
  return { status: response.statusCode, body: response.json() };
}

export function download({ app }: Pick<TestServer, 'app'>, { token }: Pick<Person, 'token'>, url: string) {
  return app.inject({ url, headers: token ? { authorization: `Bearer ${token}` } : {} });
}

export async function addDesign(server: Pick<TestServer, 'app'>, person: Person, projectId: string) {
  const { body } = await upload(server, person, await twoColours().png().toBuffer());
  return person.call('POST /designs', { projectId, title: 'Ticket', imageUrl: body.imageUrl });
}
