import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PAPER_THEME } from '@/components/paperTheme';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useControlRoomStore } from '@/core/sos';
import { useUnreadCount } from '@/features/alert';
import { CriticalNoticeBanner } from '@/features/notice';
import { ROUTES, type TabParamList, type TabRoute } from './routes';

type TabName = keyof TabParamList;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const unreadCount = useUnreadCount();
  const incidentCount = useControlRoomStore(
    (room) => (room.unresolvedEvents?.length ?? 0) + room.overdueEntries.length,
  );
  const badges: Partial<Record<TabName, { count: number; unit: string }>> = {
    Alerts: { count: unreadCount, unit: 'unread' },
    Sos: { count: incidentCount, unit: 'active' },
  };

  return (
    <View>
      <View style={CONTENT_COLUMN}>
        <CriticalNoticeBanner isInset />
      </View>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const { label, icon } = (ROUTES[route.name] as TabRoute).tab;
            const badge = badges[route.name as TabName];
            const isSelected = index === state.index;
            return (
              <Touchable
                key={route.key}
                role="tab"
                label={badge?.count ? `${label}, ${badge.count} ${badge.unit}` : label}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(route.name)}
                style={styles.tab}
              >
                <View
                  style={[styles.pill, { backgroundColor: isSelected ? COLORS.primary : COLORS.surface }]}
                >
                  <Icon name={icon} size={24} color={isSelected ? COLORS.onPrimary : COLORS.text} />
                  {badge?.count ? (
                    <Badge theme={PAPER_THEME} size={18} style={styles.badge}>
                      {badge.count}
                    </Badge>
                  ) : null}
                </View>
                <AppText variant="tiny" color={isSelected ? COLORS.primary : COLORS.text} isScaleLimited>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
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
