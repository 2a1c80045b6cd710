export type ImageFormat = 'png' | 'jpeg' | 'heic';

const signatures: [ImageFormat, RegExp][] = [
  ['png', /^\x89PNG/],
  ['jpeg', /^\xff\xd8\xff/],
  ['heic', /^[^]{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/],
];

/** Judged by content: phones misname files, and sharp would open SVG and much else. */
export function imageFormatOf(bytes: Buffer): ImageFormat | undefined {
  const start = bytes.toString('latin1', 0, 12);
  return signatures.find(([, signature]) => signature.test(start))?.[0];
}
