import { hash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { startServer } from '../support/api';

it('allows the inline script of the page that is on disk now, as during an upgrade', async () => {
  const webFolder = await mkdtemp(join(tmpdir(), 'cockpit-web-'));
  onTestFinished(() => rm(webFolder, { recursive: true }));
  const install = (script: string) => writeFile(join(webFolder, 'index.html'), `<script>${script}</script>`);
  await install('older()');
  const { app } = await startServer({ webFolder });
  await install('newer()');

  for (const url of ['/', '/index.html', '/releases']) {
    const { body, headers } = await app.inject({ url });
    expect(body).toContain('newer()');
    expect(headers['content-security-policy']).toContain(
      `script-src 'self' 'sha256-${hash('sha256', 'newer()', 'base64')}';`,
    );
  }
  const { headers } = await app.inject({ url: '/api/health' });
  expect(headers['content-security-policy']).toContain("script-src 'self';");
});
