import { copyText } from './clipboard';
import type { TextFile } from './sharing';

/** Browsers with no share sheet copy the text. Closing the sheet rejects, and is no failure. */
export async function shareText(text: string): Promise<void> {
  await ('share' in navigator ? navigator.share({ text }).catch(() => undefined) : copyText(text));
}

export async function shareFile({ name, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
