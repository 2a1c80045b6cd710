import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import { request } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { io } from 'socket.io-client';
import { expect, it, onTestFinished } from 'vitest';
import { freePort } from '../support/machine';
import { runCli, spawnProgram } from '../support/processes';
import { PASSWORD } from '../support/server';
import { eventually, scratchFolder, startProcess } from '../support/system';

function makeCertificate(folder: string) {
  const files = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  const options =
    'req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...options.split(' '), '-out', files.TLS_CERT, '-keyout', files.TLS_KEY], {
    stdio: 'ignore',
  });
  return { files, ca: readFileSync(files.TLS_CERT, 'utf8') };
}

/** Signs in as the web build does, then opens a socket with the cookie. */
async function expectHttpsAndWss(address: string, ca: string) {
  const headers = { 'content-type': 'application/json', 'cockpit-user': 'new', origin: address };
  const response = await eventually(
    () =>
      new Promise<IncomingMessage>((resolve, reject) =>
        request(`${address}/api/auth/login`, { method: 'POST', ca, headers }, resolve)
          .on('error', reject)
          .end(JSON.stringify({ email: 'lena@example.com', password: PASSWORD })),
      ),
  );
  const { user } = (await json(response)) as { user: { id: string } };
  const [cookie] = response.headers['set-cookie']!;
  expect(cookie).toMatch(/HttpOnly; Secure/);
  expect(response.headers['strict-transport-security']).toMatch(/max-age/);

  const extraHeaders = { cookie: cookie!.split(';')[0]!, origin: address };
  const socket = io(address, { transports: ['websocket'], ca, extraHeaders, auth: { userId: user.id } });
  onTestFinished(() => void socket.close());
  expect((await socket.emitWithAck('project:join', {})).status).toBe(422);
}

it('serves HTTPS and WSS with its own certificate', async () => {
  const DATA_DIR = scratchFolder();
  const { files, ca } = makeCertificate(DATA_DIR);
  const { address } = await startProcess({ DATA_DIR, ...files });
  expect(address).toMatch(/^https:/);
  await expectHttpsAndWss(address, ca);

  const swapped = await runCli(['serve'], { DATA_DIR, ...files, TLS_KEY: files.TLS_CERT });
  expect(swapped.stderr).toMatch(/^TLS_CERT and TLS_KEY must be/);
});

it('serves HTTPS and WSS behind Caddy, and refuses what Caddy took in the clear', async () => {
  const folder = scratchFolder();
  const { files, ca } = makeCertificate(folder);
  const [secure, plain] = [`https://127.0.0.1:${await freePort()}`, `http://127.0.0.1:${await freePort()}`];
  const server = await startProcess({ DATA_DIR: folder, TRUST_PROXY: 'loopback', PUBLIC_URL: secure });
  const site = `bind 127.0.0.1\n reverse_proxy ${server.address}`;
  writeFileSync(
    join(folder, 'Caddyfile'),
    `{\n admin off\n auto_https off\n}
    ${secure} {\n tls ${files.TLS_CERT} ${files.TLS_KEY}\n ${site}\n}
    ${plain} {\n ${site}\n}\n`,
  );
  const caddy = spawnProgram(['caddy', 'run'], { HOME: folder }, { cwd: folder });
  onTestFinished(async () => void (await caddy.stop('SIGKILL')));

  await expectHttpsAndWss(secure, ca);
  const refusal = await eventually(() => fetch(`${plain}/api/me`));
  expect(await refusal.json()).toMatchObject({ code: 'tls_required' });
});
