import { createAccount, issueToken } from '@cockpit/core/features/accounts/signIn';
import { globalStore } from '@cockpit/core/store/stores';
import { onTestFinished } from 'vitest';
import { startServer } from './api';
import { openMailbox } from './mailbox';
import { PASSWORD, type TestServer } from './server';

export async function startMailingServer(env: Record<string, string> = {}) {
  const mailbox = await openMailbox();
  onTestFinished(mailbox.close);
  const server = await startServer({ env: { ...mailbox.env, ...env } });
  const visitor = server.client();
  async function requestCode(email: string) {
    await visitor.call('POST /auth/code', { email });
    return mailbox.codeFor(email);
  }
  return { server, mailbox, visitor, requestCode };
}

export function publicContext({ ports, clock }: TestServer, clientAddress = '127.0.0.1') {
  return {
    ports,
    global: globalStore(ports.engine),
    now: clock.now().toISOString(),
    clientAddress,
    caller: null,
  };
}

/** An account with the usual password. An unproven one is what a server makes before it has mail. */
export async function plantAccount(server: TestServer, email: string, { emailProven = false } = {}) {
  const context = publicContext(server);
  const user = await createAccount(context, {
    email,
    password: PASSWORD,
    emailProven,
    authProvider: 'email',
  });
  return { ...server.client((await issueToken(context, user)).token), id: user.id };
}

export const refusal = ({ status, body }: { status: number; body: { code?: string } }) => [status, body.code];
