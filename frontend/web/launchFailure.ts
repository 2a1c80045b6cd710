import { launchFailed, retry } from '@/locales/en/common.json';
import { colors, radius, sizes, space, typography } from '@/theme';

/** Plain DOM, because React is among what didn't arrive. */
export function showLaunchFailure(): void {
  const { fontFamily, fontSize } = typography.large;
  const words = Object.assign(document.createElement('p'), { textContent: launchFailed, role: 'alert' });
  const button = Object.assign(document.createElement('button'), {
    textContent: retry,
    onclick: () => location.reload(),
  });
  button.style.cssText = `min-height: ${sizes.target}px; padding: 0 ${space.lg}px; border: 0; border-radius: ${radius.control}px; font: inherit; color: inherit; background: ${colors.violetStrong}`;
  const page = document.createElement('main');
  page.style.cssText = `margin: auto; padding: ${space.xxl}px; text-align: center; font: ${fontSize}px ${fontFamily}; color: ${colors.white}`;
  page.append(words, button);
  document.getElementById('root')?.append(page);
}
