import type { Picture } from '@cockpit/core/schemas/designs';
import { takingTurns } from '@cockpit/core/takingTurns';
import { shrink } from './pictures';

const BYTES_KEPT = 8_000_000;
const OVERHEAD = 500;

const sizeOf = ({ bytes }: Picture): number => bytes.length + OVERHEAD;

/** The caller checks access first: a kept picture is answered without `load`. */
export type SmallPictures = (key: string, load: () => Promise<Picture>) => Promise<Picture>;

/** Shrinks one image at a time, and keeps the latest, so that a team's grid is made once for all its members. */
export function createSmallPictures(bytesKept = BYTES_KEPT): SmallPictures {
  const kept = new Map<string, Picture>();
  // A queue of its own, so that a grid doesn't wait for someone's upload.
  const inTurn = takingTurns();
  let size = 0;

  function keep(key: string, picture: Picture): Picture {
    kept.set(key, picture);
    size += sizeOf(picture);
    for (const [oldestKey, oldest] of kept) {
      if (size <= bytesKept) break;
      kept.delete(oldestKey);
      size -= sizeOf(oldest);
    }
    return picture;
  }

  // The original is loaded only in its turn, since a grid asks for many.
  return async (key, load) =>
    kept.get(key) ?? inTurn(async () => kept.get(key) ?? keep(key, await shrink(await load())));
}
