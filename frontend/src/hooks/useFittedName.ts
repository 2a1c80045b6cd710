import { useWindowDimensions } from 'react-native';
import { shortName } from '@/lib/shortName';

/** The width, in points of normal-sized text, below which a long surname would break inside the word. */
const ROOM_FOR_FULL_NAMES = 360;

/** A person's name as the title of a row. */
export function useFittedName(name: string): string {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOM_FOR_FULL_NAMES ? shortName(name) : name;
}
