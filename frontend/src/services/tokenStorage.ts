import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { storageKeys } from '@/lib/storageKeys';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface SecretSlot {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

function secureSlot(key: string): SecretSlot {
  return {
    read: () => SecureStore.getItemAsync(key, options),
    write: (secret) => SecureStore.setItemAsync(key, secret, options),
    clear: () => SecureStore.deleteItemAsync(key, options),
  };
}

export const tokenStorage = secureSlot(storageKeys.token);
export const owedLogoutStorage = secureSlot(storageKeys.owedLogouts);

/** The iOS keychain outlives an uninstall, and AsyncStorage doesn't. */
export async function forgetEarlierInstall(): Promise<void> {
  if (await AsyncStorage.getItem(storageKeys.installed)) return;
  await Promise.all([tokenStorage.clear(), owedLogoutStorage.clear()]);
  await AsyncStorage.setItem(storageKeys.installed, 'yes');
}
