import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { readSettings, settingNames } from '../../app/settings';

it.each([
  [{ PORT: '70000' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://user:hunter2@db/x' }, 'DATABASE_URL'],
  [{ PUBLIC_URL: 'http://sprints.example.com' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'https://example.com/sprints' }, 'PUBLIC_URL'],
  [{ SMTP_URL: 'user:hunter2@mail.example.com' }, 'SMTP_URL'],
  [{ TRUST_PROXY: 'my proxy' }, 'TRUST_PROXY'],
  [{ RATE_LIMIT_PER_MIN: '0' }, 'RATE_LIMIT_PER_MIN'],
  [{ TLS_CERT: 'cert.pem' }, 'TLS_KEY'],
  [{ HOST: '0.0.0.0' }, 'HOST'],
  [{ HOST: '0.0.0.0', TRUST_PROXY: 'false' }, 'HOST'],
])('refuses %o, naming %s and repeating no secret', (variables, name) => {
  expect(() => readSettings(variables)).toThrow(new RegExp(`^${name}(?!.*hunter2)`));
});

it('takes an empty variable as unset, and tidies the rest', () => {
  expect(
    readSettings({
      PORT: '',
      DATABASE_URL: ' ',
      PUBLIC_URL: 'https://Example.com/',
      HOST: '::',
      TRUST_PROXY: 'true',
    }),
  ).toMatchObject({
    PORT: 4600,
    DATABASE_URL: undefined,
    PUBLIC_URL: 'https://example.com',
    TRUST_PROXY: 'loopback,uniquelocal',
  });
});

it('documents every setting', () => {
  const docs = ['hosting', 'sign-in'].map((page) =>
    readFileSync(new URL(`../../../docs/${page}.md`, import.meta.url), 'utf8'),
  );
  expect(settingNames.filter((name) => !docs.join().includes(name))).toEqual([]);
});
