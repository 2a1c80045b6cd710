import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const TIME_LIMIT_MS = 120_000;
const MAX_JPEG_BYTES = 128 * 1024 * 1024;

// Held as text, so that the bundled server needs no second entry file. The decoder turns the picture upright.
const CONVERTER = `
const [decoderPath, sharpPath, maxPixels, quality] = process.argv.slice(1);
console.log = () => {};
(async () => {
  const buffer = await require('node:stream/consumers').buffer(process.stdin);
  const [image] = await require(decoderPath).all({ buffer });
  if (image.width * image.height > Number(maxPixels)) return;
  const { width, height, data } = await image.decode();
  const jpeg = require(sharpPath)(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .jpeg({ quality: Number(quality) });
  process.stdout.write(await jpeg.toBuffer());
})();`;

/**
 * A JPEG with no metadata, or null for a picture of more than `maxPixels`. It rejects for a file that it can't
 * read. Decoding blocks for seconds and its memory never shrinks, so it has a process of its own.
 */
export async function heicToJpeg(bytes: Buffer, maxPixels: number, quality: number): Promise<Buffer | null> {
  const libraries = ['heic-decode', 'sharp'].map((name) => createRequire(import.meta.url).resolve(name));
  const conversion = promisify(execFile)(
    process.execPath,
    ['--input-type=commonjs', '--eval', CONVERTER, ...libraries, String(maxPixels), String(quality)],
    { encoding: 'buffer', timeout: TIME_LIMIT_MS, maxBuffer: MAX_JPEG_BYTES },
  );
  // A child that dies before it has read everything is reported by its exit.
  conversion.child.stdin?.on('error', () => undefined).end(bytes);
  const { stdout } = await conversion;
  return stdout.length > 0 ? stdout : null;
}
