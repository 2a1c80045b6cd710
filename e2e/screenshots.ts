// npm run screenshots retakes the README's pictures, from the sample team on a fixed day.
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { openServer } from '../backend/test/support/server';
import { launchOptions } from './playwright.config';
import { PHONE, signInBrowser, storedAccount, webFolder, withSampleTeam } from './support/fixtures';

const folder = fileURLToPath(new URL('../docs/screenshots/', import.meta.url));
mkdirSync(folder, { recursive: true });

const server = await openServer({ webFolder });
const address = await server.listen();
const maya = await (await withSampleTeam(server))('maya');
const { sprint } = (await maya.call('GET /today')).sprints[0]!;

const browser = await chromium.launch(launchOptions);
const context = await browser.newContext({
  viewport: PHONE,
  deviceScaleFactor: 2,
  locale: 'en-GB',
  timezoneId: 'UTC',
  serviceWorkers: 'block',
  storageState: storedAccount(address, maya.id),
});
await context.clock.setSystemTime(server.clock.now());
await signInBrowser(context, address, maya);
const page = await context.newPage();

const pictures = [
  ['today', '/', 'Since you last looked'],
  ['releases', `/project/${sprint.projectId}/releases`, 'In review'],
  ['board', `/sprint/${sprint.id}/board`, 'Family tickets'],
] as const;
for (const [name, path, landmark] of pictures) {
  await page.goto(address + path);
  await page.getByText(landmark).first().waitFor();
  if (name === 'board') await page.getByRole('tab', { name: 'Doing' }).click();
  await page.evaluate('document.fonts.ready.then(() => null)');
  await page.waitForTimeout(2_000);
  await sharp(await page.screenshot())
    .webp({ quality: 88 })
    .toFile(`${folder}${name}.webp`);
}
await browser.close();
await server.close();
