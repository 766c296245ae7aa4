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
import { LIST_PROPS, Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { COLORS, TONES } from '@/constants/colors';
import { addReadMarks, useAlertStore } from '@/core/alert';
import { useNoticeStore } from '@/core/notice';
import { type AppNotification, isUnread } from '@/domain/alert';
import { formatAge } from '@/domain/common/time';
import { CATEGORY_STYLES, SEVERITY_STYLES } from '@/features/notice';
import { OfflineBanner } from '@/features/shell';
import { getNow } from '@/lib/device/clockStore';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { NotificationPrompt } from '../components/NotificationPrompt';
import { createSubjectAction } from '../createSubjectAction';
import { type AlertFilter, useAlertFeed, useUnreadCount } from '../hooks/useAlertFeed';

const FILTER_OPTIONS = toOptions({ all: 'All', unread: 'Unread', notice: 'Notices', booking: 'My trips' });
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
  const { items, noticesById, pager } = useAlertFeed(filter);
  const unreadCount = useUnreadCount();
  const readMarks = useAlertStore((state) => state.readMarks);
  const isOffline = useIsOffline();
  const isLoading = useNoticeStore((state) => !state.hasServerResult) && !isOffline;
  const markAllButton = (
    <Button
      label="Mark all read"
      variant="text"
      isCompact
      isDisabled={unreadCount === 0}
      onPress={() => addReadMarks({ allReadAt: Math.max(getNow(), items[0]?.createdAt ?? 0) })}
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
        data={items}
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
          ) : pager.hasNextPage ? null : (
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
