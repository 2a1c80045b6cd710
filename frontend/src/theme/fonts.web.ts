import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import type { TextStyle } from 'react-native';
import type { FontWeight } from './fonts';

export function fontFor(weight: FontWeight): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  return { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: weight };
}

/** Text shows at once in the system's font, and the browser fetches only the alphabets that a page uses. */
export async function loadFonts(): Promise<void> {
  const files = {
    'U+0100-024F, U+1E00-1EFF': latinExtended,
    'U+0000-00FF, U+2000-206F, U+20AC, U+2212': latin,
  };
  for (const [unicodeRange, url] of Object.entries(files)) {
    document.fonts.add(
      new FontFace('Inter', `url("${url}")`, { weight: '100 900', display: 'swap', unicodeRange }),
    );
  }
}
