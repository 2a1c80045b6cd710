import { ApiError } from '@cockpit/core/api/errors';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Read } from '@/hooks/useRead';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';
import { explainProblem } from '@/lib/problems';
import { colors, space } from '@/theme';
import { EmptyState } from './EmptyState';

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.violet}
      size="large"
      style={styles.spinner}
    />
  );
}

interface LoadedProps<Data> {
  read: Read<Data>;
  children(data: Data): ReactNode;
}

/** Shows a read's data, or else its loading, offline or failed state. */
export function Loaded<Data>({ read, children }: LoadedProps<Data>): ReactNode {
  if (read.data !== undefined) return children(read.data);
  if (read.status === 'loading') return <Spinner />;
  if (read.status === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t('common.problems.offlineTitle')}
        text={t('common.problems.offline')}
      />
    );
  }
  const isMissing = read.error instanceof ApiError && [404, 422].includes(read.error.status);
  return (
    <EmptyState
      icon={isMissing ? 'help-circle' : 'alert-circle'}
      title={t(isMissing ? 'common.problems.missingTitle' : 'common.problems.failedTitle')}
      text={explainProblem(read.error)}
      action={
        isMissing
          ? { title: t('common.problems.goToToday'), onPress: () => router.dismissTo(links.today) }
          : { title: t('common.retry'), onPress: read.refetch }
      }
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
