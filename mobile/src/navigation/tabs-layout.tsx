import { POLL_INTERVAL_MS } from '@foyerkey/protocol';
import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Nfc from 'lucide-react-native/icons/nfc';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/icon';
import { useHistorySync } from '../features/history/use-history-sync';
import type { MembershipProps } from '../features/units/unit-scope';
import { useSelectedMembership } from '../features/units/use-me';
import { useUnitSummary } from '../features/units/use-unit-summary';
import { TAB_BAR_HEIGHT, useTheme } from '../theme';

const MAX_BADGE_COUNT = 99;

function createTabOptions(title: string, icon: LucideIcon, badgeCount = 0): BottomTabNavigationOptions {
  const badge = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount;
  return {
    title,
    tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'primary' : 'textSecondary'} size={24} />,
    tabBarBadge: badge || undefined,
    tabBarAccessibilityLabel: badge ? `${title}, ${badge} to review` : title,
  };
}

function UnitTabs({ membership }: MembershipProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const summary = useUnitSummary(membership.unitId, POLL_INTERVAL_MS).data;
  useHistorySync(membership.unitId);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // As in the platforms' own tab bars, where five scaled labels would not fit.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarBadgeStyle: [styles.badge, { color: colors.onPrimary }],
      }}
    >
      <Tabs.Screen name="home" options={createTabOptions('Home', House)} />
      <Tabs.Screen name="history" options={createTabOptions('History', History)} />
      <Tabs.Protected guard={membership.role === 'admin'}>
        <Tabs.Screen name="tags" options={createTabOptions('Tags', Nfc, summary?.reviewTagCount)} />
        <Tabs.Screen name="members" options={createTabOptions('Members', Users, summary?.pendingRequestCount)} />
      </Tabs.Protected>
      <Tabs.Screen name="settings" options={createTabOptions('Settings', Settings)} />
    </Tabs>
  );
}

export function TabsLayout(): ReactNode {
  const membership = useSelectedMembership();
  return membership && <UnitTabs membership={membership} />;
}

const styles = StyleSheet.create({
  bar: { paddingTop: 2 },
  label: { fontFamily: 'System', fontSize: 11, lineHeight: 16, fontWeight: '600' },
  badge: { fontFamily: 'System', fontWeight: '700' },
});
