import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { limits } from '@cockpit/core/rules/limits';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { megabytesOf } from '../support/machine';
import { scratchFolder, startProcess } from '../support/system';
import { formTeam } from '../support/teams';

const MB = 1024 * 1024;

/** A PNG whose header claims 30,000 by 30,000 pixels, which would be 3.6 GB decoded. */
async function hugePng() {
  const png = await sharp({ create: { width: 1, height: 1, channels: 4, background: 'red' } })
    .png()
    .toBuffer();
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** Sends 100 MB without announcing its length, until the server hangs up. */
async function stream100Megabytes(address: string, head: string, opening: string) {
  const chunk = (text: string) => `${Buffer.byteLength(text).toString(16)}\r\n${text}\r\n`;
  const start = `${head}\r\nHost: test\r\nConnection: close\r\nTransfer-Encoding: chunked\r\n\r\n${chunk(opening)}`;
  const parts = [start, ...Array(100).fill(chunk('a'.repeat(MB))), chunk('')];
  const socket = connect(Number(new URL(address).port), '127.0.0.1').resume();
  await pipeline(Readable.from(parts), socket).catch(() => undefined);
  socket.destroy();
}

it('turns away huge bodies, images and documents, with memory staying flat', async () => {
  const server = await startProcess({ DATA_DIR: scratchFolder() });
  const { member, project } = await formTeam(server);
  const authorization = `Bearer ${member.token}`;
  const upload = async (bytes: Buffer) => {
    const body = new FormData();
    body.set('file', new Blob([bytes]), 'mockup.png');
    return (
      await fetch(`${server.address}/api/uploads`, { method: 'POST', headers: { authorization }, body })
    ).status;
  };
  // Loads the image library, which is no part of what is measured.
  await upload((await hugePng()).subarray(0, 20));
  const before = megabytesOf(server.child.pid, 'peak');

  expect(await upload(await hugePng())).toBe(413);
  const post = (path: string, type: string) =>
    `POST ${path} HTTP/1.1\r\nAuthorization: ${authorization}\r\nContent-Type: ${type}`;
  await stream100Megabytes(server.address, post('/api/docs', 'application/json'), '{"body":"');
  const doc = (body: string) =>
    member.attempt('POST /docs', { projectId: project.id, kind: 'note', title: 'Odd', body });
  expect((await doc('[*_'.repeat(limits.docBody / 4))).status).toBe(201);
  expect((await doc('>'.repeat(limits.docBody + 1))).status).toBe(422);
  expect(megabytesOf(server.child.pid, 'peak') - before).toBeLessThan(60);

  const filePart = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n';
  await stream100Megabytes(server.address, post('/api/uploads', 'multipart/form-data; boundary=x'), filePart);
  expect((await member.attempt('GET /me')).status).toBe(200);
  // An upload is held up to its limit, in pieces and then joined, and the rest is read and dropped.
  expect(megabytesOf(server.child.pid, 'peak') - before).toBeLessThan(150);
});
