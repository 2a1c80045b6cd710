// Runs inside the page, while the app's own scripts are still on their way and the processor is idle.
import { startEarlyReads } from '@/services/earlyReads.web';
import { typography } from '@/theme';
import { addFonts } from '@/theme/fonts.web';
import { chunks } from './chunkLoader';

/** A page's first date, number and comparison each load a table of the browser's. */
function loadLocaleData(): void {
  new Intl.DateTimeFormat('en-US', { timeZone: 'UTC' }).format(0);
  new Intl.DateTimeFormat(navigator.language, {
    weekday: 'long',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  }).format(0);
  new Intl.NumberFormat(navigator.language, { style: 'currency', currency: 'EUR' }).format(0);
  new Intl.PluralRules('en').select(0);
  'a'.localeCompare('b');
}

/** The first text of each size and weight makes the browser prepare the font for it. */
function prepareType(): void {
  const sample = document.body.appendChild(document.createElement('div'));
  for (const { fontFamily, fontWeight, fontSize } of Object.values(typography)) {
    const line = sample.appendChild(document.createElement('div'));
    line.style.font = `${fontWeight} ${fontSize}px ${fontFamily}`;
    line.textContent = 'The quick brown fox jumps over 1234567890% lazy dogs';
  }
  sample.getBoundingClientRect();
  sample.remove();
}

Object.assign(window, { chunks });
void addFonts().then(prepareType);
setTimeout(loadLocaleData);
startEarlyReads();
