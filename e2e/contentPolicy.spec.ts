import { expect, test, withSampleTeam } from './support/fixtures';

test('the app breaks none of its content policy, and contacts no other host', async ({ server, open }) => {
  const maya = await (await withSampleTeam(server))('maya');
  const [project] = (await maya.call('GET /projects')).items;
  const [design] = (await maya.call('GET /designs', { projectId: project!.id })).items;
  const page = await open(maya, '/', { serviceWorkers: 'allow' });

  const violations: string[] = [];
  const hosts = new Set<string>();
  await page.exposeFunction('noteViolation', (text: string) => violations.push(text));
  await page.addInitScript(
    `addEventListener('securitypolicyviolation', (event) => noteViolation(event.violatedDirective + ' ' + event.blockedURI))`,
  );
  page.context().on('request', (request) => hosts.add(new URL(request.url().replace(/^blob:/, '')).host));
  const socket = page.waitForEvent('websocket');

  await page.goto('/');
  hosts.add(new URL((await socket).url()).host);
  for (const name of ['Projects', 'Activity', 'Today']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
  await page.goto(`/design/${design!.id}`);
  await expect
    .poll(() => page.evaluate(() => [...document.images].some((image) => image.naturalWidth > 0)))
    .toBe(true);

  expect(violations).toEqual([]);
  expect([...hosts].filter(Boolean)).toEqual([new URL(await server.listen()).host]);
});
