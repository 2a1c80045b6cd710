import { limits } from '@cockpit/core/rules/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { t } from '@/lib/i18n';
import { ExplainedError } from '@/lib/problems';
import { readDocumentBytes } from './documentBytes';

export interface ImportSource {
  name: string;
  text: string;
}

/** Null when the user cancels. Any type can be picked, since phones disagree about what a CSV or TSV file is. */
export async function pickImportFile(): Promise<ImportSource | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const { name, size = 0 } = asset;
  if (size > limits.importBytes) throw new ExplainedError(t('imports.file.tooLarge', { name }));
  const bytes = await readDocumentBytes(asset);
  try {
    return { name, text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    throw new ExplainedError(t('imports.file.unreadable', { name }));
  }
}
