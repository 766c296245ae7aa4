import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceGroup, toOptions } from '@/components/Choices';
import { LoadMoreButton } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/Icon';
import { Card, Column, Row } from '@/components/Layout';
import { OfflineBanner } from '@/features/shell/OfflineBanner';
import { LIST_PROPS, Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { COLORS, TONES } from '@/constants/colors';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { type AppNotification, isUnread } from '@/domain/alert/notification';
import { formatAge } from '@/domain/common/time';
import { addReadMarks, useAlertStore } from '@/core/alert/alertStore';
import { useTrailStore } from '@/core/trail/trailStore';
import { CATEGORY_STYLES, SEVERITY_STYLES } from '@/features/notice/noticeStyles';
import { NotificationPrompt } from '../components/NotificationPrompt';
import { createSubjectAction } from '../createSubjectAction';
import { useAlertFeed, useUnreadCount } from '../hooks/useAlertFeed';

const FILTER_OPTIONS = toOptions({ all: 'All', unread: 'Unread', notice: 'Notices', booking: 'My trips' });
type AlertFilter = (typeof FILTER_OPTIONS)[number]['value'];

const ENDED_STYLE = { label: 'Ended', tone: 'neutral' } as const;

interface AlertRowProps {
  item: AppNotification;
  isItemUnread: boolean;
  hasEnded: boolean;
  now: number;
}

function AlertRow({ item, isItemUnread, hasEnded, now }: AlertRowProps) {
  const navigation = useNavigation();
  const category = CATEGORY_STYLES[item.category];
  const severity = item.subject.kind === 'notice' ? SEVERITY_STYLES[item.severity] : null;
  const status = hasEnded ? ENDED_STYLE : severity;
  const tone = status?.tone ?? 'success';
  const heading = [status?.label, category.label, formatAge(item.createdAt, now)].filter(Boolean).join(' · ');

  function openItem(): void {
    addReadMarks({ readIds: [item.id] });
    navigation.dispatch(createSubjectAction(item.subject));
  }

  return (
    <Touchable
      label={`${isItemUnread ? 'Unread: ' : ''}${item.title}, ${heading}`}
      accessibilityHint={item.body}
      onPress={openItem}
    >
      <Card>
        <Row gap="md" style={styles.row}>
          <IconDisc name={category.icon} tone={tone} />
          <Column gap="xs" isFlexible>
            <AppText variant="chip" color={TONES[tone].text}>
              {heading}
            </AppText>
            <AppText variant={isItemUnread ? 'strong' : 'body'}>{item.title}</AppText>
            {item.body ? (
              <AppText variant="caption" numberOfLines={2}>
                {item.body}
              </AppText>
            ) : null}
          </Column>
          {isItemUnread && <View style={styles.unreadDot} />}
        </Row>
      </Card>
    </Touchable>
  );
}

export function AlertsScreen() {
  const now = useNow();
  const [filter, setFilter] = useState<AlertFilter>('all');
  const { items, noticesById, pager } = useAlertFeed();
  const unreadCount = useUnreadCount();
  const readMarks = useAlertStore((state) => state.readMarks);
  const isOffline = useIsOffline();
  const isLoading = useTrailStore((state) => state.updatedAt === null) && !isOffline;
  const visibleItems = items.filter(
    (item) =>
      filter === 'all' || (filter === 'unread' ? isUnread(item, readMarks) : item.subject.kind === filter),
  );

  const markAllButton = (
    <Button
      label="Mark all read"
      variant="text"
      isCompact
      isDisabled={unreadCount === 0}
      onPress={() => addReadMarks({ allReadAt: items[0]?.createdAt ?? 0 })}
    />
  );
  return (
    <Screen
      title="Alerts"
      isTab
      hasOwnScroll
      headerAction={markAllButton}
      pinnedContent={
        <ChoiceGroup
          label="Alerts to show"
          isLabelHidden
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <FlatList
        {...LIST_PROPS}
        data={visibleItems}
        renderItem={({ item }) => (
          <AlertRow
            item={item}
            isItemUnread={isUnread(item, readMarks)}
            hasEnded={(noticesById.get(item.subject.id)?.endsAt ?? Infinity) <= now}
            now={now}
          />
        )}
        ListHeaderComponent={isOffline ? <OfflineBanner /> : <NotificationPrompt />}
        ListEmptyComponent={
          isLoading ? (
            <Skeleton />
          ) : (
            <EmptyState
              icon="bell-check-outline"
              title="No alerts"
              message="Trail notices and updates about your trips appear here."
            />
          )
        }
        ListFooterComponent={<LoadMoreButton pager={pager} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  unreadDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: COLORS.primary },
});
