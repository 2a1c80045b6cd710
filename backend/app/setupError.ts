/** Something that whoever runs the server must put right. The command line prints it as one line. */
export class SetupError extends Error {}

/** A system error's own words, without its stack. */
export function reasonOf(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  return cause ? reasonOf(cause) : message || (code ?? 'unknown error');
}
