import { runUpkeep } from '@cockpit/core/features/upkeep/upkeep';
import { readFileSync } from 'node:fs';
import { DAY_MS } from '@cockpit/core/rules/dates';
import { limits } from '@cockpit/core/rules/limits';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createSmallPictures } from '../../app/services/images/smallPictures';
import { startSprintingTeam } from '../support/api';
import { addDesign, download, twoColours, upload } from '../support/pictures';
import { PASSWORD } from '../support/server';
import { formTeam } from '../support/teams';

// The two colours as a phone stores them: with a quarter turn (an irot box), a camera name and a location.
const sidewaysHeic = readFileSync(new URL('../fixtures/sideways.heic', import.meta.url));
const png = await twoColours().png().toBuffer();
const sidewaysJpeg = await twoColours()
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD0: { Make: 'SecretCam' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
  .jpeg()
  .toBuffer();
const paddedTo = (size: number) => Buffer.concat([png], size);

describe('uploads', () => {
  it.each([
    ['JPEG', sidewaysJpeg],
    ['HEIC', sidewaysHeic],
  ])('turns a %s upright and strips its metadata, whatever it is named', async (_format, bytes) => {
    const { server, member, lead } = await startSprintingTeam();
    expect(bytes.includes('SecretCam')).toBe(true);
    const { status, body } = await upload(server, member, bytes);
    expect([status, body.width, body.height]).toEqual([201, 64, 128]);

    const { headers, rawPayload } = await download(server, lead, body.imageUrl);
    expect(headers['content-type']).toBe('image/jpeg');
    expect((await sharp(rawPayload).metadata()).exif).toBeUndefined();
    const [red, , blue] = await sharp(rawPayload)
      .extract({ left: 56, top: 8, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red).toBeGreaterThan(blue! + 150);
  });

  it.each([
    [1170, 2532, 480, 1039],
    [2400, 1200, 960, 480],
    [128, 64, 128, 64],
    [2, 20_000, 1, 4096],
  ])('serves a small version of %i by %i, as %i by %i', async (width, height, ...small) => {
    const { server, member } = await startSprintingTeam();
    const create = { width, height, channels: 4, background: '#ff000080' } as const;
    const { imageUrl } = (await upload(server, member, await sharp({ create }).png().toBuffer())).body;
    const { headers, rawPayload } = await download(server, member, `${imageUrl}?size=small`);
    expect(headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': expect.stringContaining('immutable'),
    });
    expect(await sharp(rawPayload).metadata()).toMatchObject({
      width: small[0],
      height: small[1],
      hasAlpha: true,
    });
    expect((await download(server, member, `${imageUrl}?size=tiny`)).json()).toMatchObject({ field: 'size' });
  });

  it('shrinks an image once for all who ask, until newer ones push it out', async () => {
    const smallPicture = createSmallPictures(1_000);
    const loaded: string[] = [];
    const ask = (key: string) =>
      smallPicture(key, async () => {
        loaded.push(key);
        return { bytes: png, width: 128, height: 64, contentType: 'image/png' };
      });
    await Promise.all([...'aaa'].map(ask));
    for (const key of 'abba') await ask(key);
    expect(loaded.join('')).toBe('aba');
  });

  it('takes a file of exactly 20 MB, and names the size for one byte more', async () => {
    const { server, member } = await startSprintingTeam();
    expect(await upload(server, member, paddedTo(limits.imageBytes))).toMatchObject({
      status: 201,
      body: { width: 128, height: 64 },
    });
    expect(await upload(server, member, paddedTo(limits.imageBytes + 1))).toMatchObject({
      status: 413,
      body: { field: 'file', message: expect.stringContaining('20 MB') },
    });
  });

  it('refuses a small file with too many pixels', async () => {
    const { server, member } = await startSprintingTeam();
    const create = { width: 8_000, height: 6_300, channels: 3, background: 'white' } as const;
    expect(await upload(server, member, await sharp({ create }).png().toBuffer())).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('50 megapixels') },
    });
  });

  it('names the format when it refuses other content or a damaged image', async () => {
    const { server, member } = await startSprintingTeam();
    const refusals: [Buffer, string][] = [
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'PNG, JPEG or HEIC'],
      [await twoColours().webp().toBuffer(), 'PNG, JPEG or HEIC'],
      [Buffer.alloc(0), 'PNG, JPEG or HEIC'],
      [png.subarray(0, png.length / 2), 'PNG image is damaged'],
      [sidewaysHeic.subarray(0, 200), 'HEIC image is damaged'],
    ];
    for (const [bytes, message] of refusals) {
      expect(await upload(server, member, bytes)).toMatchObject({
        status: 422,
        body: { field: 'file', message: expect.stringContaining(message) },
      });
    }
    expect((await upload(server, member, png, { field: 'image' })).body.message).toContain('named file');
  });

  it('checks the sender before the file', async () => {
    const { server } = await startSprintingTeam();
    const notAnImage = Buffer.from('text');
    expect((await upload(server, { token: undefined }, notAnImage)).status).toBe(401);
    expect((await upload(server, await server.signIn('solo@example.com'), notAnImage)).status).toBe(403);
  });

  it('stores a repeat once, and refuses its key for another file', async () => {
    const { server, member } = await startSprintingTeam();
    const options = { headers: { 'idempotency-key': 'k1' } };
    expect(await upload(server, member, png, options)).toEqual(await upload(server, member, png, options));
    expect((await upload(server, member, sidewaysJpeg, options)).status).toBe(422);
  });

  it.each(['', '?size=small'])('shows an image%s to its team alone, by token or by cookie', async (query) => {
    const { server, lead, member, project } = await startSprintingTeam();
    const imageUrl = (await addDesign(server, member, project.id)).imageUrl + query;
    const strangers = await formTeam(server, { domain: 'example.org' });
    expect((await download(server, member, imageUrl)).statusCode).toBe(200);
    expect((await download(server, { token: undefined }, imageUrl)).statusCode).toBe(401);
    expect((await download(server, strangers.lead, imageUrl)).statusCode).toBe(404);

    const { headers } = await server
      .client()
      .attempt('POST /auth/login', { email: lead.email, password: PASSWORD }, { 'cockpit-user': 'new' });
    const cookie = String(headers['set-cookie']).split(';')[0];
    expect((await server.app.inject({ url: imageUrl, headers: { cookie } })).statusCode).toBe(200);
    expect((await upload(server, { token: undefined }, png, { headers: { cookie } })).status).toBe(401);

    await lead.call('DELETE /projects/:id', { id: project.id });
    expect((await download(server, lead, imageUrl)).statusCode).toBe(404);
  });

  it('drops an upload that no design took, once nobody can ask for it again', async () => {
    const { server, member, project } = await startSprintingTeam();
    const design = await addDesign(server, member, project.id);
    const { body: abandoned } = await upload(server, member, png);
    server.clock.advance((limits.receiptDays + 1) * DAY_MS);
    const returned = await server.signIn(member.email);
    await runUpkeep(server.ports);
    expect((await download(server, returned, abandoned.imageUrl)).statusCode).toBe(404);
    expect((await download(server, returned, design.imageUrl)).statusCode).toBe(200);
  });
});
