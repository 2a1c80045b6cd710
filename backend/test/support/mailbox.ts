import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. The caller closes it. */
export async function openMailbox() {
  const mails: { to: string[]; source: string }[] = [];
  const state = { refusing: false };
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onRcptTo: (_address, _session, done) => done(state.refusing ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    mails,
    state,
    env: { SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}` },
    codeFor: (email: string) =>
      /code is (\d{6})/.exec(mails.findLast(({ to }) => to[0] === email)!.source)![1]!,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

export const otherCode = (code: string) => (code === '000000' ? '111111' : '000000');
