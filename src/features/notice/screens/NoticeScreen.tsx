import { useEffect } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { useSession } from '@/core/account';
import { ACKNOWLEDGEMENT_OUTBOX, acknowledgeNotice, useAcknowledgementStore } from '@/core/notice';
import type { Notice } from '@/domain/notice';
import { FieldGuideLink } from '@/features/trail';
import { useNow } from '@/lib/hooks/useNow';
import { usePendingPayloads } from '@/lib/outbox/outboxStore';
import { NoticeDetails } from '../components/NoticeDetails';
import { useNotice } from '../useNotice';

function AcknowledgementFooter({ notice }: { notice: Notice }) {
  const revision = useAcknowledgementStore((state) => state.revisionsByNotice[notice.id]);
  const isSent = usePendingPayloads(ACKNOWLEDGEMENT_OUTBOX).every(({ noticeId }) => noticeId !== notice.id);
  if (revision !== notice.notifiedRevision)
    return <Button label="I have read this" onPress={() => acknowledgeNotice(notice)} />;
  return (
    <Banner
      tone="success"
      message={
        isSent
          ? 'The trail office knows that you have read this.'
          : 'Noted. We will tell the trail office once you are connected.'
      }
    />
  );
}

export function NoticeScreen({ route }: RouteProps<{ noticeId: string }>) {
  const now = useNow();
  const session = useSession();
  const source = useNotice(route.params.noticeId);
  const notice = source.data;
  const needsExplicitAcknowledgement =
    session !== null && notice?.severity === 'critical' && notice.endsAt > now;

  useEffect(() => {
    if (notice && !needsExplicitAcknowledgement) acknowledgeNotice(notice);
  }, [notice, needsExplicitAcknowledgement]);

  return (
    <Screen title="Notice" footer={needsExplicitAcknowledgement && <AcknowledgementFooter notice={notice} />}>
      <DataView source={source}>{(data) => <NoticeDetails notice={data} now={now} />}</DataView>
      {(notice?.type === 'wildlife' || notice?.type === 'weather') && <FieldGuideLink />}
    </Screen>
  );
}
