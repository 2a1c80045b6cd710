const LONGEST_IN_FULL = 20;
const SUFFIX = /^([JS]r\.?|[IV]{2,3})$/;

/** A long name as its first word and last initial, for a line that has other facts to hold. */
export function shortName(name: string): string {
  const [first, ...rest] = name.trim().split(/\s+/);
  const [initial] = rest.findLast((word) => !SUFFIX.test(word)) ?? '';
  return name.length > LONGEST_IN_FULL && initial ? `${first} ${initial}.` : name;
}
