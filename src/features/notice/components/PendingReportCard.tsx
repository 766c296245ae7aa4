import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ContactButton } from '@/components/ContactButton';
import { Disclosure } from '@/components/Disclosure';
import { Card, Row } from '@/components/Layout';
import { ConfirmSheet } from '@/components/Sheet';
import { StatusChip } from '@/components/StatusChip';
import { useNoticeStore } from '@/core/notice';
import { useOperation } from '@/core/server';
import { formatAge, formatDateTime } from '@/domain/common/time';
import { describeAnimals, listActiveNotices, type SightingReport } from '@/domain/notice';
import { RouteMap } from '@/features/map';
import { listSightingMarkers } from './NoticeDetails';

export function PendingReportCard({ report, now }: { report: SightingReport; now: number }) {
  const navigation = useNavigation();
  const { id: reportId, sighting, reporterName, reporterContact } = report;
  const [isDismissing, setIsDismissing] = useState(false);
  const merging = useOperation('mergeReport');
  const dismissal = useOperation('dismissReport');
  const advisories = listActiveNotices(
    useNoticeStore((state) => state.notices),
    now,
  ).filter((notice) => notice.sighting?.species === sighting.species);
  return (
    <Card gap="sm">
      <StatusChip label="Reported, not public" tone="warning" icon="paw" />
      <AppText variant="subheading">
        {describeAnimals(sighting)} · {sighting.locationName}
      </AppText>
      <AppText variant="caption">
        Seen {formatAge(sighting.seenAt, now)} ({formatDateTime(sighting.seenAt)}). From {reporterName}.
      </AppText>
      <Disclosure title="Map and contact" icon="map-marker-outline">
        <RouteMap markers={listSightingMarkers(sighting, 'warning', now)} />
        <ContactButton contact={reporterContact} />
      </Disclosure>
      <ErrorBanner error={merging.error} />
      {advisories.map(({ id: noticeId, title }) => (
        <Button
          key={noticeId}
          label={`Add to “${title}”`}
          variant="outlined"
          isCompact
          isLoading={merging.isPending}
          onPress={() => merging.run({ reportId, noticeId })}
        />
      ))}
      <Row canWrap>
        <Button
          label="Publish an advisory"
          isCompact
          onPress={() => navigation.navigate('NoticeEditor', { reportId })}
        />
        <Button
          label="Dismiss"
          variant="text"
          isCompact
          isDestructive
          onPress={() => setIsDismissing(true)}
        />
      </Row>
      {isDismissing && (
        <ConfirmSheet
          title="Dismiss this report?"
          message="Nothing is published, and the reporter is told that."
          confirmLabel="Dismiss report"
          cancelLabel="Keep it"
          status={dismissal}
          onConfirm={() => dismissal.run({ reportId })}
          onClose={() => setIsDismissing(false)}
        />
      )}
    </Card>
  );
}
