import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';
import { reportCrash } from '@/services/crashReports';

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
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="construct"
        title={t('common.problems.crashTitle')}
        text={t('common.problems.crash')}
        action={{ title: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}
