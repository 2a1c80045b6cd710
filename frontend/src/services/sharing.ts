import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
