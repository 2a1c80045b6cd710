/** Every key that the app stores on a device. A key's version rises when what it holds changes shape. */
export const storageKeys = {
  account: 'cockpit.account.v1',
  token: 'cockpit.token.v1',
  installed: 'cockpit.installed.v1',
  server: 'cockpit.server.v1',
  owedLogouts: 'cockpit.logouts.v1',
  providerAttempt: 'cockpit.provider.v1',
  cache: 'cache.v1.',
  edits: 'edit.v1.',
  uploads: 'upload.v1.',
  docDrafts: 'draft.v1.',
  preferences: 'preferences.v1',
} as const;

/** Cache, queue and preferences belong to one user on one server. */
export function accountPrefix({ serverUrl, userId }: { serverUrl: string; userId: string }): string {
  return `cockpit|${serverUrl}|${userId}|`;
}
