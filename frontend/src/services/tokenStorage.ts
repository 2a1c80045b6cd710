import * as SecureStore from 'expo-secure-store';
import { storageKeys } from '@/lib/storageKeys';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(storageKeys.token, options),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(storageKeys.token, token, options),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(storageKeys.token, options),
};
