import AsyncStorage from '@react-native-async-storage/async-storage';
import { storageKeys } from '@/lib/storageKeys';
import type { SecretSlot } from './tokenStorage';

/** The browser holds the token in an HttpOnly cookie, so the app's own copy is always empty. */
export const tokenStorage: SecretSlot = {
  read: async () => '',
  write: async () => undefined,
  clear: async () => undefined,
};

export const owedLogoutStorage: SecretSlot = {
  read: () => AsyncStorage.getItem(storageKeys.owedLogouts),
  write: (logouts) => AsyncStorage.setItem(storageKeys.owedLogouts, logouts),
  clear: () => AsyncStorage.removeItem(storageKeys.owedLogouts),
};

export const forgetEarlierInstall = async (): Promise<void> => undefined;
