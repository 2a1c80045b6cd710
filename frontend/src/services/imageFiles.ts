import { Directory, File, Paths } from 'expo-file-system';

/** A user's images on this device. Pickers hand over files that the system may purge, so uploads keep a copy. */
export interface ImageFiles {
  keep(userId: string, id: string, uri: string): Promise<void>;
  /** As a part for `FormData`. */
  read(userId: string, id: string): Promise<Blob | undefined>;
  remove(userId: string, id: string): Promise<void>;
}

const folderOf = (userId: string): Directory => new Directory(Paths.document, 'uploads', userId);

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
  async remove(userId, id) {
    const file = new File(folderOf(userId), id);
    if (file.exists) file.delete();
  },
};
