import { ApiError, invalid, tooLarge } from '@cockpit/core/api/errors';
import { limits } from '@cockpit/core/rules/limits';
import type { Picture } from '@cockpit/core/schemas/designs';
import { takingTurns } from '@cockpit/core/takingTurns';
import type Sharp from 'sharp';
import { heicToJpeg } from './heic';
import { imageFormatOf, type ImageFormat } from './formats';

const JPEG_QUALITY = 90;
// Fills a tile of the Design Room's grid on a dense screen.
const SMALL = { shorterSide: 480, longerSide: 4096 };

function tooManyPixels(): ApiError {
  const megapixels = limits.imagePixels / 1_000_000;
  return tooLarge(`This image is over ${megapixels} megapixels. Choose a smaller size`, 'file');
}

async function loadSharp(): Promise<typeof Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp;
}

async function redraw(bytes: Buffer, format: ImageFormat): Promise<Picture> {
  const sharp = await loadSharp();
  try {
    if (format === 'heic') {
      const jpeg = await heicToJpeg(bytes, limits.imagePixels, JPEG_QUALITY);
      if (!jpeg) throw tooManyPixels();
      const { width, height } = await sharp(jpeg).metadata();
      return { bytes: jpeg, contentType: 'image/jpeg', width, height };
    }
    const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const header = await image.metadata();
    if (header.width * header.height > limits.imagePixels) throw tooManyPixels();
    const encoded = format === 'png' ? image.png() : image.jpeg({ quality: JPEG_QUALITY });
    const { data, info } = await encoded.toBuffer({ resolveWithObject: true });
    return { bytes: data, contentType: `image/${format}`, width: info.width, height: info.height };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw invalid('file', `This ${format.toUpperCase()} image is damaged, or in a format that can’t be read`);
  }
}

// One at a time, since a large picture takes hundreds of megabytes to decode.
const inTurn = takingTurns();

/** An upload as every platform can show it: PNG or JPEG, upright and without metadata. */
export async function toPicture(bytes: Buffer): Promise<Picture> {
  const format = imageFormatOf(bytes);
  if (!format) throw invalid('file', 'This file’s format isn’t supported. Choose a PNG, JPEG or HEIC image');
  return inTurn(() => redraw(bytes, format));
}

/** A small WebP of the same proportions. */
export async function shrink({ bytes, width, height }: Picture): Promise<Picture> {
  const sharp = await loadSharp();
  const scale = Math.min(
    1,
    SMALL.shorterSide / Math.min(width, height),
    SMALL.longerSide / Math.max(width, height),
  );
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  const size = { width: scaled(width), height: scaled(height) };
  const small = await sharp(bytes)
    .resize({ ...size, fit: 'fill' })
    .webp({ effort: 2 })
    .toBuffer();
  return { ...size, bytes: small, contentType: 'image/webp' };
}
