import { CommonActions, type RouteProp, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { TabParamList } from '@/app/routes';
import { Button } from '@/components/Button';
import { ChoiceGroup, toOptions } from '@/components/Choices';
import { DataView, LoadMoreButton } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/features/shell/OfflineBanner';
import { useNow } from '@/lib/hooks/useNow';
import { usePagedQuery } from '@/core/server/useServerData';
import { getNoticePhase, type NoticePhase } from '@/domain/notice/notice';
import { selectEndedNotices } from '@/domain/contract/queries';
import { getNow } from '@/lib/device/clockStore';
import { useTrailStore } from '@/core/trail/trailStore';
import { StaffTabScreen } from '@/features/shell/StaffTabScreen';
import { NoticeCard } from '../components/NoticeCard';

const PHASE_OPTIONS = toOptions<NoticePhase>({ active: 'Active', coming: 'Coming', ended: 'Ended' });

export function NoticeListScreen({ route }: { route: RouteProp<TabParamList, 'Notices'> }) {
  const navigation = useNavigation();
  const now = useNow();
  const phase = PHASE_OPTIONS.find(({ value }) => value === route.params?.phase)?.value ?? 'active';
  const [selectedAt, setSelectedAt] = useState(now);
  const { notices, updatedAt } = useTrailStore();
  const endedNotices = usePagedQuery(phase === 'ended' ? selectEndedNotices(selectedAt) : null);
  const currentNotices = notices
    .filter((notice) => getNoticePhase(notice, now) === phase)
    .sort((first, second) => second.notifiedAt - first.notifiedAt);

  function selectPhase(nextPhase: NoticePhase): void {
    setSelectedAt(getNow());
    navigation.dispatch(CommonActions.setParams({ phase: nextPhase }));
  }

  return (
    <StaffTabScreen
      title="Notices"
      pinnedContent={
        <ChoiceGroup
          label="Notices to show"
          isLabelHidden
          options={PHASE_OPTIONS}
          value={phase}
          onChange={selectPhase}
        />
      }
      footer={<Button label="New notice" icon="plus" onPress={() => navigation.navigate('NoticeEditor')} />}
    >
      <OfflineBanner />
      <DataView
        source={
          phase === 'ended'
            ? endedNotices
            : { data: updatedAt === null ? undefined : currentNotices, error: null }
        }
      >
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon="bullhorn-outline"
              title={`No ${phase} notices`}
              message="Publish a notice to tell trekkers about wildlife, weather or the trail."
            />
          ) : (
            data.map((notice) => (
              <NoticeCard
                key={notice.id}
                notice={notice}
                now={now}
                onPress={() => navigation.navigate('NoticeReach', { noticeId: notice.id })}
              />
            ))
          )
        }
      </DataView>
      <LoadMoreButton pager={endedNotices} />
    </StaffTabScreen>
  );
}
