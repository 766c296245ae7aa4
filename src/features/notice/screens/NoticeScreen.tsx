import { useEffect } from 'react';
import type { StackScreenProps } from '@/app/routes';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { Screen } from '@/components/Screen';
import { useNow } from '@/lib/hooks/useNow';
import { useSession } from '@/core/account/useSession';
import type { Notice } from '@/domain/notice/notice';
import { acknowledgeNotice, useAlertStore } from '@/core/alert/alertStore';
import { FieldGuideLink } from '@/features/trail/components/FieldGuideLink';
import { NoticeDetails } from '../components/NoticeDetails';
import { useNotice } from '../useNotice';

function AcknowledgementFooter({ notice }: { notice: Notice }) {
  const acknowledgement = useAlertStore((state) => state.acknowledgementsByNotice[notice.id]);
  if (acknowledgement?.revision !== notice.notifiedRevision)
    return <Button label="I have read this" onPress={() => acknowledgeNotice(notice)} />;
  return (
    <Banner
      tone="success"
      message={
        acknowledgement.isSent
          ? 'The trail office knows that you have read this.'
          : 'Noted. We will tell the trail office once you are connected.'
      }
    />
  );
}

export function NoticeScreen({ route }: StackScreenProps<'Notice'>) {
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
