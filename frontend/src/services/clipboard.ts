import { setStringAsync } from 'expo-clipboard';
import { t } from '@/lib/i18n';
import { showSnack } from '@/store/snackbar';

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  showSnack(
    isCopied
      ? { message: t('common.copied') }
      : { message: t('common.problems.unexpected'), isProblem: true },
  );
}
