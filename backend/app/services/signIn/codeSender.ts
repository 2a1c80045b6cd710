import type { CodeSender } from '@cockpit/core/ports/signIn';
import { isLoopback } from '@cockpit/core/rules/serverAddress';
import { SECRET_MINUTES } from '@cockpit/core/rules/signIn';
import type { Settings } from '../../settings';
import { unreachable } from './unreachable';

// Under the app's own time-out, so that the person hears why no code comes.
const PATIENCE_MS = '8000';

/** Mail leaves this machine only over TLS. Options in the address win. */
function withSafeDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    [isLoopback(url.hostname) ? 'ignoreTLS' : 'requireTLS']: 'true',
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  };
  url.search = new URLSearchParams({ ...defaults, ...Object.fromEntries(url.searchParams) }).toString();
  return url.href;
}

async function mailCode(smtpUrl: string, from: string, email: string, code: string): Promise<void> {
  const { createTransport } = await import('nodemailer');
  await createTransport(withSafeDefaults(smtpUrl)).sendMail({
    from,
    to: { name: '', address: email },
    subject: 'Your Sprint Cockpit code',
    text: [
      `Your sign-in code is ${code}`,
      `It works once, for ${SECRET_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this mail.',
    ].join('\n\n'),
  });
}

export function createCodeSender(settings: Settings): CodeSender | null {
  const { SMTP_URL, MAIL_FROM, HOST, PUBLIC_URL, TRUST_PROXY } = settings;
  if (SMTP_URL) {
    const from = MAIL_FROM ?? `no-reply@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}`;
    const failed = unreachable('The code couldn’t be mailed. Try again, or tell whoever runs the server.');
    return { by: 'mail', send: (email, code) => mailCode(SMTP_URL, from, email, code).catch(failed) };
  }
  if (!isLoopback(HOST) || PUBLIC_URL || TRUST_PROXY) return null;
  return { by: 'terminal', send: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`) };
}
