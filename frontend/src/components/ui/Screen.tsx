import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBanner } from '@/components/offline/StatusBanner';
import { usePageTitle } from '@/hooks/usePageTitle';
import { WorkspaceContext } from '@/hooks/useWorkspace';
import { colors, sizes, space } from '@/theme';
import { Gradient } from './Gradient';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Inside the header card, below its title. */
  headerExtra?: ReactNode;
  /** Uses the full width of a large screen, in place of one reading column. */
  wide?: boolean;
  /** The children fill the screen and scroll themselves, as a `PagedList` does. */
  fixed?: boolean;
  /** Stays above the keyboard: a composer, or a form's main button. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

function usePullToRefresh(onRefresh: ScreenProps['onRefresh']): ReactElement<never> | undefined {
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;
  const refresh = (): void => {
    setRefreshing(true);
    // Offline, a refetch waits for the network, and the spinner shouldn't.
    void Promise.race([onRefresh(), new Promise((resolve) => setTimeout(resolve, 3_000))]).then(() =>
      setRefreshing(false),
    );
  };
  return (
    <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.violet} />
  ) as ReactElement<never>;
}

/** The frame of every screen. A tab's header scrolls away, and a pushed screen's stays, with its back button. */
export function Screen({
  children,
  headerExtra,
  wide,
  fixed,
  footer,
  onRefresh,
  title,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const isSignedIn = use(WorkspaceContext) !== null;
  const refreshControl = usePullToRefresh(onRefresh);
  usePageTitle(title, header.subtitle);
  const column = [styles.column, wide && styles.wide];
  const isHeaderPinned = fixed || (Boolean(header.parent) && !headerExtra);
  const heading = title !== undefined && (
    <ScreenHeader title={title} {...header}>
      {headerExtra}
    </ScreenHeader>
  );

  return (
    <Gradient name="screen" role="main" style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }]}
        keyboardVerticalOffset={-bottom}
      >
        {isSignedIn && <StatusBanner />}
        {isHeaderPinned && <View style={[column, styles.pinned]}>{heading}</View>}
        {fixed ? (
          <View style={[column, styles.fill, styles.fixed]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              column,
              styles.content,
              { paddingBottom: space.xxl + (footer ? 0 : bottom) },
            ]}
          >
            {!isHeaderPinned && heading}
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View style={[column, styles.footer, { paddingBottom: space.md + bottom }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', paddingHorizontal: space.lg },
  wide: { maxWidth: sizes.page },
  pinned: { paddingTop: space.md, paddingBottom: space.xs },
  fixed: { paddingTop: space.md, gap: space.md },
  content: { flexGrow: 1, paddingTop: space.md, gap: space.xl },
  footer: { paddingTop: space.sm, gap: space.sm },
});
