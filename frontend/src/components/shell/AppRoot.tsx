import { DarkTheme, ThemeProvider, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QuestionSheet } from '@/components/ui/QuestionSheet';
import { Snackbar } from '@/components/ui/Snackbar';
import { WorkspaceContext } from '@/hooks/useWorkspace';
import { createQueryClient } from '@/lib/cache/queryClient';
import { i18n } from '@/lib/i18n';
import { restoreSession } from '@/lib/session';
import { startCrashReports } from '@/services/crashReports';
import { useAccount } from '@/store/account';
import { startClock } from '@/store/clock';
import { colors } from '@/theme';
import { useFontsLoaded } from '@/theme/fonts';
import { GestureRoot } from './GestureRoot';
import { preloadLaterParts } from './later';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.violet,
    background: colors.ground,
    card: colors.ground,
    border: colors.edge,
  },
};

export function AppRoot(): ReactElement | null {
  const workspace = useAccount((account) => account.workspace);
  const [signedOutClient] = useState(createQueryClient);
  const isRestored = useAccount((account) => account.isRestored);
  const isReady = useFontsLoaded() && isRestored;

  useEffect(() => {
    startCrashReports();
    if (!useAccount.getState().isRestored) void restoreSession();
    preloadLaterParts();
    return startClock();
  }, []);
  useEffect(() => void (isReady && SplashScreen.hide()), [isReady]);

  if (!isReady) return null;
  return (
    <GestureRoot style={styles.root}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider value={navigationTheme}>
          <QueryClientProvider client={workspace?.queryClient ?? signedOutClient}>
            <WorkspaceContext value={workspace}>
              <StatusBar style="light" />
              <Stack screenOptions={{ headerShown: false }} />
              <QuestionSheet />
              <Snackbar />
            </WorkspaceContext>
          </QueryClientProvider>
        </ThemeProvider>
      </I18nextProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.ground } });
