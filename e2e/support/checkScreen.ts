import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { DESKTOP, PHONE } from './fixtures';

const SMALL_PHONE = { width: 320, height: 640 };

function layoutFaults() {
  const CONTROLS =
    'button, a[href], input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults = scope.textContent?.includes('\0') ? ['an icon is missing from the font'] : [];
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));

  for (const element of scope.querySelectorAll<HTMLElement>(`${CONTROLS}, [dir=auto]`)) {
    const { width, height, left, right } = element.getBoundingClientRect();
    if (
      width === 0 ||
      !element.checkVisibility({ opacityProperty: true }) ||
      element.closest('[aria-hidden=true]')
    )
      continue;
    const name = (element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 40);
    const isInSentence = getComputedStyle(element).display === 'inline';
    if (element.matches(CONTROLS) && !isInSentence && Math.min(width, height) < 43.5) {
      faults.push(`"${name}" is a ${Math.round(width)}×${Math.round(height)} target`);
    }
    if (
      element.matches(CONTROLS) &&
      element.tabIndex < 0 &&
      !element.matches(':disabled, [aria-disabled=true]')
    )
      faults.push(`"${name}" is out of the keyboard’s reach`);
    if (!isInSentence && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
      faults.push(`"${name}" runs off the screen`);
  }
  return faults;
}

/** The height at which nothing on the page needs scrolling. */
function fullHeight() {
  const hidden = [...document.querySelectorAll('div')]
    .filter(
      (element) =>
        /auto|scroll/.test(getComputedStyle(element).overflowY) && !element.closest('[aria-hidden=true]'),
    )
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.min(innerHeight + Math.max(0, ...hidden), 3_600);
}

/** Waits until the app has drawn the layout for that size. */
async function resize(page: Page, size: { width: number; height: number }) {
  await page.setViewportSize(size);
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/**
 * Checks what the page shows now: no axe violation and, at 320, 390 and 1280 wide, 44 point targets that the
 * keyboard reaches, and nothing off the edge.
 * With SHOTS set to a folder, it saves a full-length picture at each width.
 */
export async function checkScreen(page: Page, name: string) {
  const original = page.viewportSize() ?? PHONE;
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.any[0]?.message ?? ''}`),
  );
  expect.soft(found, `axe on ${name}`).toEqual([]);

  for (const size of [SMALL_PHONE, PHONE, DESKTOP]) {
    await resize(page, size);
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(layoutFaults), { message: `${name} at ${size.width}`, timeout: 5_000 })
      .toEqual([]);
    if (!process.env.SHOTS) continue;
    await page.setViewportSize({ ...size, height: await page.evaluate(fullHeight) });
    await page.waitForTimeout(250);
    await page.screenshot({ path: join(process.env.SHOTS, `${name}-${size.width}.png`) });
  }
  await resize(page, original);
}
