import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';
import { reportCrash } from '@/services/crashReports';
import { useAccount } from '@/store/account';

export function MissingPage(): ReactElement {
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="compass"
        title={t('common.problems.missingTitle')}
        text={t('common.problems.missingPage')}
        action={{ title: t('common.problems.goToToday'), onPress: () => router.replace(links.today) }}
      />
    </Screen>
  );
}

export function CrashedPage({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  const [isRetrying, setRetrying] = useState(false);

  // A cached answer may be what broke the screen, and would break it again.
  async function refetchAndRetry(): Promise<void> {
    setRetrying(true);
    await useAccount
      .getState()
      .workspace?.queryClient.refetchQueries({ predicate: ({ options }) => options.queryFn !== undefined });
    setRetrying(false);
    await retry();
  }

  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="construct"
        title={t('common.problems.crashTitle')}
        text={t('common.problems.crash')}
        action={{ title: t('common.retry'), isBusy: isRetrying, onPress: refetchAndRetry }}
      />
    </Screen>
  );
}
