import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { t } from '@/lib/i18n';

/** Names the browser's tab, and so its history and bookmarks, after the screen that is in front. */
export function usePageTitle(...parts: (string | undefined)[]): void {
  const navigation = use(NavigationContext);
  const title = [...new Set([...parts, t('common.appName')])].filter(Boolean).join(' · ');
  useEffect(() => {
    const show = (): void => void (document.title = title);
    if (navigation?.isFocused() ?? true) show();
    return navigation?.addListener('focus', show);
  }, [navigation, title]);
}
