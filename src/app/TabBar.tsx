import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { Deferred } from '@/components/Deferred';
import { Icon } from '@/components/Icon';
import { PAPER_THEME } from '@/components/paperTheme';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { usePendingReportStore } from '@/core/notice';
import { useControlRoomStore } from '@/core/sos';
import { useUnreadCount } from '@/features/alert';
import { CriticalNoticeBanner } from '@/features/notice';
import { ROUTES, type TabRoute } from './routes';

interface TabBadge {
  count: number;
  unit: string;
}

function useBadgesByRoute(): Record<string, TabBadge> {
  const unreadCount = useUnreadCount();
  const incidentCount = useControlRoomStore(
    (room) => (room.unresolvedEvents?.length ?? 0) + room.overdueEntries.length,
  );
  const reportCount = usePendingReportStore((state) => state.reports.length);
  return {
    Alerts: { count: unreadCount, unit: 'unread' },
    Notices: { count: reportCount, unit: 'reported' },
    Sos: { count: incidentCount, unit: 'active' },
  };
}

interface TabButtonProps {
  routeName: string;
  badge: TabBadge | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ routeName, badge, isSelected, onPress }: TabButtonProps) {
  const { label, icon } = (ROUTES[routeName] as TabRoute).tab;

  return (
    <Touchable
      role="tab"
      label={badge ? `${label}, ${badge.count} ${badge.unit}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? COLORS.primary : COLORS.surface }]}>
        <Icon name={icon} size={24} color={isSelected ? COLORS.onPrimary : COLORS.text} />
        {badge && (
          <Deferred>
            {() => (
              <Badge theme={PAPER_THEME} size={18} style={styles.badge}>
                {badge.count}
              </Badge>
            )}
          </Deferred>
        )}
      </View>
      <AppText variant="tiny" color={isSelected ? COLORS.primary : COLORS.text} isScaleLimited>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const badges = useBadgesByRoute();
  return (
    <View>
      <View style={CONTENT_COLUMN}>
        <CriticalNoticeBanner isInset />
      </View>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => (
            <TabButton
              key={key}
              routeName={name}
              badge={badges[name]?.count ? badges[name] : undefined}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: COLORS.border, backgroundColor: COLORS.surface },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', minHeight: 70, paddingHorizontal: SPACING.xs },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: { width: 60, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -2, right: 4, fontWeight: '700' },
});
