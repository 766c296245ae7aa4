import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Card, Column, DashedRule, DetailRow, Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { PALETTE } from '@/constants/palette';
import { useNoticeStore } from '@/core/notice';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatDate, formatDateTime } from '@/domain/common/time';
import { type CheckResult, isAdmission, isUnlisted, type RosterEntry } from '@/domain/gate';
import { appliesToday } from '@/domain/notice';
import { formatIdSummary, formatVehicle } from '@/domain/party';
import { NotClearedChip } from '@/features/declaration';
import { NoticeLinks } from '@/features/notice';
import { IdFileSheet } from '@/features/party';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { describeVerdict, getVerdictTone } from '../verdictText';

const PANEL_STYLES = {
  success: { icon: 'check-circle', backgroundColor: COLORS.primary, color: COLORS.onPrimary },
  warning: { icon: 'alert', backgroundColor: PALETTE.amber300, color: COLORS.text },
  danger: { icon: 'close-octagon', backgroundColor: COLORS.danger, color: COLORS.onPrimary },
} as const;

function PassengerRow({ passenger }: { passenger: RosterEntry['passengers'][number] }) {
  const { name, age, idType, idLastFour, idDocumentId, isCleared } = passenger;
  const isOffline = useIsOffline();
  const [isFileOpen, setIsFileOpen] = useState(false);
  return (
    <Column gap="xs">
      <ListRow
        icon={isCleared ? 'account-outline' : 'account-cancel-outline'}
        tone={isCleared ? 'success' : 'danger'}
        title={name}
        description={`Age ${age} · ${formatIdSummary(idType, idLastFour)}`}
        trailing={
          idDocumentId !== null &&
          !isOffline && (
            <Button
              label="View ID"
              accessibleLabel={`View ID of ${name}`}
              variant="text"
              isCompact
              onPress={() => setIsFileOpen(true)}
            />
          )
        }
      />
      {!isCleared && <NotClearedChip />}
      {isFileOpen && idDocumentId !== null && (
        <IdFileSheet documentId={idDocumentId} ownerName={name} onClose={() => setIsFileOpen(false)} />
      )}
    </Column>
  );
}

function TodaysWarnings() {
  const now = useNow();
  const warnings = useNoticeStore((state) => state.notices).filter(
    (notice) => (notice.severity !== 'info' || notice.type === 'closure') && appliesToday(notice, now),
  );
  return warnings.length > 0 ? (
    <Section title="Tell the group">
      <NoticeLinks notices={warnings} />
    </Section>
  ) : null;
}

export function VerdictPanel({ result }: { result: CheckResult }) {
  const { icon, backgroundColor, color } = PANEL_STYLES[getVerdictTone(result.verdict)];
  const [title, detail] = describeVerdict(result);
  const entry = result.ticket?.entry;
  return (
    <>
      <Column role="alert" gap="xs" style={[styles.panel, { backgroundColor }]}>
        <Icon name={icon} size={48} color={color} />
        <AppText variant="title" color={color} isCentered isScaleLimited>
          {title}
        </AppText>
        <AppText color={color} isCentered>
          {detail}
        </AppText>
      </Column>
      {entry && (
        <Card>
          <DetailRow
            label={formatBookingId(entry.id)}
            value={entry.startsAt ? formatDateTime(entry.startsAt) : formatDate(entry.date)}
          />
          {!isUnlisted(entry) && (
            <>
              <DashedRule />
              {entry.passengers.map((passenger, index) => (
                <PassengerRow key={index} passenger={passenger} />
              ))}
              <ListRow icon="car-outline" title={formatVehicle(entry.vehicle)} />
            </>
          )}
        </Card>
      )}
      {isAdmission(result.verdict) && <TodaysWarnings />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', padding: SPACING.lg, borderRadius: RADII.sheet },
});
