import type { DocumentPickerAsset } from 'expo-document-picker';

export function readDocumentBytes({ file }: DocumentPickerAsset): Promise<Uint8Array | ArrayBuffer> {
  return (file as File).arrayBuffer();
}
