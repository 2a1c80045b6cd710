/** The headers that app and server agree on, beside `Authorization`. */
export const apiHeaders = {
  idempotencyKey: 'idempotency-key',
  editAge: 'edit-age-ms',
  /** Sent by the web build in place of a token: the user it acts for, or `new` while it signs in. */
  cookieUser: 'cockpit-user',
  /** The server's clock, by which the app corrects its own. */
  serverTime: 'server-time',
} as const;

export const SIGNING_IN = 'new';
