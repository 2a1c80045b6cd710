import { Image } from 'expo-image';

export function clearImageCache(): Promise<unknown> {
  return Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
