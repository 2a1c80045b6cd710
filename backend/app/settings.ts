import { isLoopback } from '@cockpit/core/rules/serverAddress';
import * as z from 'zod';
import { SetupError } from './setupError';

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const url = (protocol: RegExp, example: string): z.ZodString =>
  z.string().refine((text) => protocol.test(URL.parse(text)?.protocol ?? ''), `must look like ${example}`);

const secureUrl = (example: string): z.ZodString =>
  z.string().refine((text) => {
    const address = URL.parse(text);
    return address?.protocol === 'https:' || (address?.protocol === 'http:' && isLoopback(address.hostname));
  }, `must be an https address, such as ${example}`);

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'uniquelocal']),
]);

// `true` stands for any proxy on this machine or on a private network.
const trustedProxies = z
  .string()
  .transform((text) => (/^(true|1)$/i.test(text) ? 'loopback,uniquelocal' : text))
  .transform((text) => (/^(false|0)$/i.test(text) ? undefined : text))
  .refine(
    (text) => text?.split(',').every((entry) => proxyAddress.safeParse(entry.trim()).success) ?? true,
    'must be true, loopback, or the proxies’ addresses or ranges, separated by commas',
  );

const environment = z.object({
  PORT: wholeNumber(0, 65_535).default(4600),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: url(/^postgres(ql)?:$/, 'postgres://user:password@host/database').optional(),
  PUBLIC_URL: secureUrl('https://sprints.example.com')
    .refine((text) => (URL.parse(text)?.pathname ?? '/') === '/', 'must have no path')
    .overwrite((text) => URL.parse(text)?.origin ?? text)
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: trustedProxies.optional(),
  SMTP_URL: url(/^smtps?:$/, 'smtps://user:password@host:465').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  RATE_LIMIT_PER_MIN: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(1200),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('warn'),
  EXPO_PUBLIC_SENTRY_DSN: secureUrl('https://key@sentry.example.com/1').optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ISSUER: secureUrl('https://accounts.google.com').optional(),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
  APPLE_ISSUER: secureUrl('https://appleid.apple.com').optional(),
});

export type Settings = z.infer<typeof environment>;

export const settingNames = Object.keys(environment.shape);

const NEEDS: [setting: keyof Settings, needed: keyof Settings][] = [
  ['TLS_CERT', 'TLS_KEY'],
  ['TLS_KEY', 'TLS_CERT'],
  ['GOOGLE_CLIENT_SECRET', 'GOOGLE_CLIENT_ID'],
  ['APPLE_PRIVATE_KEY', 'APPLE_CLIENT_ID'],
  ['APPLE_PRIVATE_KEY', 'APPLE_TEAM_ID'],
  ['APPLE_PRIVATE_KEY', 'APPLE_KEY_ID'],
];

function conflictsIn(settings: Settings): string[] {
  const missing = NEEDS.filter(([setting, needed]) => settings[setting] && !settings[needed]);
  const problems = missing.map(([setting, needed]) => `${needed} must be set when ${setting} is.`);
  if (!isLoopback(settings.HOST) && !settings.TLS_CERT && !settings.TRUST_PROXY) {
    problems.push(
      `HOST=${settings.HOST} would send sign-ins over the network unencrypted. ` +
        'Set TLS_CERT and TLS_KEY, or TRUST_PROXY if a proxy in front provides TLS.',
    );
  }
  return problems;
}

/** An empty variable counts as unset. Throws a line for each variable that is wrong. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(settingNames.map((name) => [name, variables[name]?.trim() || undefined]));
  const { data, error } = environment.safeParse(given);
  const problems = data
    ? conflictsIn(data)
    : error.issues.map(({ path, message }) => `${path.join()} ${message}.`);
  if (!data || problems.length > 0) throw new SetupError([...new Set(problems)].join('\n'));
  return data;
}
