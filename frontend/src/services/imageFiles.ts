import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** A user's images on this device. Pickers hand over files that the system may purge, so uploads keep a copy. */
export interface ImageFiles {
  keep(userId: string, id: string, uri: string): Promise<void>;
  /** As a part for `FormData`. */
  read(userId: string, id: string): Promise<Blob | undefined>;
  remove(userId: string, id: string): Promise<void>;
  /** Removes what waits to be uploaded, and the mockups that were cached for display. */
  clear(userId: string): Promise<void>;
}

const folderOf = (userId: string): Directory => new Directory(Paths.document, 'uploads', userId);

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const imageFiles: ImageFiles = {
  async keep(userId, id, uri) {
    folderOf(userId).create({ intermediates: true, idempotent: true });
    new File(uri).copy(new File(folderOf(userId), id));
  },
  async read(userId, id) {
    const { exists, uri } = new File(folderOf(userId), id);
    // React Native's FormData streams a file that is described this way.
    return exists ? ({ uri, name: id, type: 'application/octet-stream' } as unknown as Blob) : undefined;
  },
  remove: async (userId, id) => removeIfThere(new File(folderOf(userId), id)),
  async clear(userId) {
    removeIfThere(folderOf(userId));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
