import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ChoiceGroup, toOptions } from '@/components/Choices';
import { DataView, LoadMoreButton } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import type { RouteProps } from '@/components/RouteProps';
import { useNoticeStore, usePendingReportStore } from '@/core/notice';
import { usePagedQuery } from '@/core/server';
import { getNoticePhase, type NoticePhase, selectEndedNotices, sortNotices } from '@/domain/notice';
import { OfflineBanner, StaffTabScreen } from '@/features/shell';
import { getNow } from '@/lib/device/clockStore';
import { useNow } from '@/lib/hooks/useNow';
import { NoticeCard } from '../components/NoticeCard';
import { PendingReportCard } from '../components/PendingReportCard';

const PHASE_OPTIONS = toOptions<NoticePhase>({ active: 'Active', coming: 'Coming', ended: 'Ended' });

export function NoticeListScreen({ route }: RouteProps<{ phase: string } | undefined>) {
  const navigation = useNavigation();
  const now = useNow();
  const phase = PHASE_OPTIONS.find(({ value }) => value === route.params?.phase)?.value ?? 'active';
  const [selectedAt, setSelectedAt] = useState(now);
  const { notices, hasServerResult } = useNoticeStore();
  const endedNotices = usePagedQuery(phase === 'ended' ? selectEndedNotices(selectedAt) : null);
  const currentNotices = sortNotices(notices.filter((notice) => getNoticePhase(notice, now) === phase));
  const reports = usePendingReportStore((state) => state.reports);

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
      {reports.map((report) => (
        <PendingReportCard key={report.id} report={report} now={now} />
      ))}
      <DataView
        source={
          phase === 'ended'
            ? endedNotices
            : { data: hasServerResult ? currentNotices : undefined, error: null }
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
