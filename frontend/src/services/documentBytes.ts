import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function readDocumentBytes({ uri }: DocumentPickerAsset): Promise<Uint8Array | ArrayBuffer> {
  return new File(uri).bytes();
}
