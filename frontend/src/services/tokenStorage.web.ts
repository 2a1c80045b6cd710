import type { tokenStorage as phoneStorage } from './tokenStorage';

/** The browser holds the token in an HttpOnly cookie, so the app's own copy is always empty. */
export const tokenStorage: typeof phoneStorage = {
  read: async () => '',
  write: async () => undefined,
  clear: async () => undefined,
};
