import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import type { TextStyle } from 'react-native';
import type { FontWeight } from './fonts';

export const ICON_FONT = 'Ionicons';

export function fontFor(weight: FontWeight): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  return { fontFamily: 'Inter, system-ui, sans-serif', fontWeight: weight };
}

function addFace(family: string, url: string, descriptors?: FontFaceDescriptors): FontFace {
  const face = new FontFace(family, `url("${url}")`, descriptors);
  document.fonts.add(face);
  return face;
}

/** Fetches the icons and plain Latin now, and accented letters when a page has one. */
export function addFonts(): Promise<unknown> {
  const inter = (url: string, unicodeRange: string): FontFace =>
    addFace('Inter', url, { weight: '100 900', display: 'swap', unicodeRange });
  inter(latinExtended, 'U+0100-024F, U+1E00-1EFF');
  const atOnce = [inter(latin, 'U+0000-00FF, U+2000-206F, U+20AC, U+2212'), addFace(ICON_FONT, icons)];
  return Promise.allSettled(atOnce.map((face) => face.load()));
}

/** The page has added them already, and text doesn't wait for them. */
export const useFontsLoaded = (): boolean => true;
