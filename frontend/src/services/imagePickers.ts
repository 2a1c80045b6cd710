import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

export interface PickedImage {
  uri: string;
  name: string | null;
  /** In bytes, where the picker says. */
  size: number | undefined;
}

/** Each answers undefined when the person backs out. Neither needs a permission. */
export const imagePickers = {
  async library(): Promise<PickedImage | undefined> {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const [asset] = assets ?? [];
    return asset && { uri: asset.uri, name: asset.fileName ?? null, size: asset.fileSize };
  },
  async files(): Promise<PickedImage | undefined> {
    const type = ['image/png', 'image/jpeg', 'image/heic', 'image/heif'];
    const [asset] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
    return asset && { uri: asset.uri, name: asset.name, size: asset.size };
  },
};
