const ZERO_WIDTH_SPACE = '\u200B';

/** An e-mail address that, where it doesn't fit, wraps before its @ or a dot and not inside a word. */
export function wrappable(email: string): string {
  return email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}
