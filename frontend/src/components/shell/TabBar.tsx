import { Tabs } from 'expo-router';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';
import { colors, typography } from '@/theme';

const BAR_HEIGHT = 62;

function tab(title: string, icon: IconName): object & ComponentProps<typeof Tabs.Screen>['options'] {
  return {
    title,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'violet' : 'muted'} />,
  };
}

function TabNavigator({ reviewCount }: { reviewCount: number }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const waiting = reviewCount > 0 && {
    tabBarBadge: reviewCount,
    tabBarAccessibilityLabel: t('common.tabs.waiting', { count: reviewCount }),
  };
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.violet,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarLabelStyle: typography.tag,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      <Tabs.Screen name="index" options={{ ...tab(t('common.tabs.today'), 'speedometer'), ...waiting }} />
      <Tabs.Screen name="projects" options={tab(t('common.tabs.projects'), 'layers')} />
      <Tabs.Screen name="activity" options={tab(t('common.tabs.activity'), 'pulse')} />
    </Tabs>
  );
}

export function TabBar(): ReactElement {
  const reviewCount = useToday().data?.reviewQueue.length ?? 0;
  return useMemo(() => <TabNavigator reviewCount={reviewCount} />, [reviewCount]);
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.ground, borderTopWidth: 1, borderTopColor: colors.edge, paddingTop: 2 },
  badge: {
    ...typography.tag,
    top: -4,
    end: -10,
    lineHeight: 17,
    color: colors.white,
    backgroundColor: colors.violetStrong,
  },
});
