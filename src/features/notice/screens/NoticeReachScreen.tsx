import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { Disclosure } from '@/components/Disclosure';
import { Card, Column, DashedRule, Row } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { Checkbox } from '@/components/Toggles';
import { useLiveQuery, useOperation } from '@/core/server';
import { SEVERITY_LABELS } from '@/domain/alert';
import { formatDateTime, toTrailDate } from '@/domain/common/time';
import { type Notice, selectNoticeRevisions } from '@/domain/notice';
import { useNow } from '@/lib/hooks/useNow';
import { NoticeDetails } from '../components/NoticeDetails';
import { ReachSection } from '../components/ReachSection';
import { useNotice } from '../useNotice';

function EarlierRevisions({ notice }: { notice: Notice }) {
  const revisions = useLiveQuery(selectNoticeRevisions(notice.id));
  return (
    <DataView source={revisions}>
      {(data) =>
        data
          .filter(({ revision }) => revision < notice.revision)
          .sort((first, second) => second.revision - first.revision)
          .map(({ revision, updatedAt, severity, title, body, advice }) => (
            <Column key={revision} gap="xs">
              <DashedRule />
              <AppText variant="caption">
                Revision {revision} · {formatDateTime(updatedAt)} · {SEVERITY_LABELS[severity]}
              </AppText>
              <AppText>{[title, body, advice].filter(Boolean).join('\n')}</AppText>
            </Column>
          ))
      }
    </DataView>
  );
}

function EndNoticeSheet({ notice, onClose }: { notice: Notice; onClose: () => void }) {
  const [request] = useState(() => ({
    requestId: randomUUID(),
    noticeId: notice.id,
    baseRevision: notice.revision,
  }));
  const [shouldSendAllClear, setShouldSendAllClear] = useState(notice.severity !== 'info');
  const ending = useOperation('endNotice', onClose);
  return (
    <ConfirmSheet
      title="End this notice now?"
      message="It disappears from Explore and from tickets."
      confirmLabel="End notice"
      cancelLabel="Keep it"
      status={ending}
      onConfirm={() => ending.run({ ...request, shouldSendAllClear })}
      onClose={onClose}
    >
      <Checkbox label="Send an all-clear" value={shouldSendAllClear} onChange={setShouldSendAllClear} />
    </ConfirmSheet>
  );
}

export function NoticeReachScreen({ navigation, route }: RouteProps<{ noticeId: string }>) {
  const now = useNow();
  const source = useNotice(route.params.noticeId);
  const [isEnding, setIsEnding] = useState(false);

  const closedDate = source.data?.closedDates.find((date) => date >= toTrailDate(now));
  const copyButton = (
    <Button
      label="Copy as a new notice"
      icon="content-copy"
      onPress={() => navigation.navigate('NoticeEditor', { copiedId: route.params.noticeId })}
    />
  );
  const editButtons = (
    <Row canWrap gap="md">
      {closedDate ? (
        <Button
          label="Reopen in Slots"
          variant="outlined"
          onPress={() => navigation.popTo('Tabs', { screen: 'Slots', params: { date: closedDate } })}
        />
      ) : (
        <Button label="End now" variant="outlined" isDestructive onPress={() => setIsEnding(true)} />
      )}
      <Button
        label="Edit"
        icon="pencil-outline"
        onPress={() => navigation.navigate('NoticeEditor', route.params)}
      />
    </Row>
  );
  return (
    <Screen
      title="Published notice"
      footer={source.data && (source.data.endsAt > now ? editButtons : copyButton)}
    >
      <DataView source={source}>
        {(notice) => (
          <>
            <NoticeDetails notice={notice} now={now} />
            <ReachSection key={notice.revision} notice={notice} hasEnded={notice.endsAt <= now} />
            {notice.revision > 1 && (
              <Card>
                <Disclosure title="Earlier revisions" icon="history">
                  <EarlierRevisions notice={notice} />
                </Disclosure>
              </Card>
            )}
            {isEnding && <EndNoticeSheet notice={notice} onClose={() => setIsEnding(false)} />}
          </>
        )}
      </DataView>
    </Screen>
  );
}
