const ZERO_WIDTH_SPACE = '\u200B';

/** An e-mail address that wraps before its @ or a dot, and not inside a word. An ending such as `.com` stays on. */
export function wrappable(email: string): string {
  return email.replace(/@|\.(?=.*[.@])/g, `${ZERO_WIDTH_SPACE}$&`);
}
