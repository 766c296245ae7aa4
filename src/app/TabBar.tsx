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

function useTabBadge(routeName: string): { count: number; unit: string } | undefined {
  const unreadCount = useUnreadCount();
  const incidentCount = useControlRoomStore(
    (room) => (room.unresolvedEvents?.length ?? 0) + room.overdueEntries.length,
  );
  const reportCount = usePendingReportStore((state) => state.reports.length);
  if (routeName === 'Notices' && reportCount > 0) return { count: reportCount, unit: 'reported' };
  if (routeName === 'Alerts' && unreadCount > 0) return { count: unreadCount, unit: 'unread' };
  return routeName === 'Sos' && incidentCount > 0 ? { count: incidentCount, unit: 'active' } : undefined;
}

function TabButton({
  routeName,
  isSelected,
  onPress,
}: {
  routeName: string;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { label, icon } = (ROUTES[routeName] as TabRoute).tab;
  const badge = useTabBadge(routeName);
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
