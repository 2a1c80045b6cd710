#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { readSettings, type Settings } from './settings';
import { reasonOf, SetupError } from './setupError';
import { version } from './version';

interface Command {
  operand?: string;
  summary: string;
  run(settings: Settings, operand: string, force: boolean): Promise<void>;
}

// Each is loaded when it is asked for, so that none pays for the others' libraries.
const commands: Record<string, Command> = {
  serve: {
    summary: 'Serve the API, the sockets and the web app',
    run: async (settings) => (await import('./commands/serve')).serve(settings),
  },
  demo: {
    summary: 'Serve a sample team, from a data folder of its own',
    run: async (settings) => (await import('./commands/demo')).demo(settings),
  },
  backup: {
    operand: 'FILE',
    summary: 'Copy everything into one file, also while the server runs',
    run: async (...given) => (await import('./commands/backup')).backup(...given),
  },
  restore: {
    operand: 'FILE',
    summary: 'Load a backup into an empty database',
    run: async (...given) => (await import('./commands/backup')).restore(...given),
  },
  'reset-password': {
    operand: 'EMAIL',
    summary: 'Give an account a new password, and sign it out everywhere',
    run: async (settings, email) =>
      (await import('./commands/resetPassword')).printNewPassword(settings, email),
  },
};

function help(): string {
  const lines = Object.entries(commands).map(
    ([name, { operand = '', summary }]) => `  ${`${name} ${operand}`.padEnd(22)} ${summary}`,
  );
  return `Usage: sprint-cockpit COMMAND

${lines.join('\n')}

  --force                Let backup replace its file, or restore replace all data
  --help, --version

Settings are environment variables:
  PORT, HOST             Where to listen: 4600 on 127.0.0.1
  DATA_DIR               The folder of the SQLite database: ./data
  DATABASE_URL           PostgreSQL, in place of SQLite
  PUBLIC_URL             The https address that people use
  TLS_CERT, TLS_KEY      A certificate, or TRUST_PROXY behind a proxy that has one
  SMTP_URL, MAIL_FROM    Mail for sign-in codes
docs/hosting.md has the rest.`;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      force: { type: 'boolean', default: false },
    },
  });
  const [name, ...operands] = positionals;
  if (values.version) return console.log(version);
  if (values.help || !name) return console.log(help());

  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) throw new SetupError(`There is no command called ${name}. See sprint-cockpit --help.`);
  if (operands.length !== (command.operand ? 1 : 0)) {
    throw new SetupError(`Usage: sprint-cockpit ${name} ${command.operand ?? ''}`.trim());
  }
  await command.run(readSettings(process.env), operands[0] ?? '', values.force);
}

main().catch((error: unknown) => {
  // An error with a code comes from the system or the database, and any other is a fault of ours.
  const isExplained = error instanceof SetupError || (error instanceof Error && 'code' in error);
  console.error(isExplained ? reasonOf(error) : error);
  process.exit(1);
});
