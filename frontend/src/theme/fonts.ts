import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

export type FontWeight = 500 | 700 | 800 | 900;

/** Phones need a family for each weight. */
export function fontFor(weight: FontWeight): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  return { fontFamily: `Inter${weight}` };
}

/** Also true when they failed, and the system's font stands in. */
export function useFontsLoaded(): boolean {
  const [areLoaded, error] = useFonts({
    Inter500: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
    Inter700: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
    Inter800: require('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
    Inter900: require('@expo-google-fonts/inter/900Black/Inter_900Black.ttf'),
  });
  return areLoaded || error !== null;
}
