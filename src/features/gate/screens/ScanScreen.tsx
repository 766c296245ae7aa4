import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { BookingIdForm } from '@/components/BookingIdForm';
import { Button } from '@/components/Button';
import { CameraPermissionGate } from '@/components/CameraPermissionGate';
import { ChoiceGroup, toOptions } from '@/components/Choices';
import { Card, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/layout';
import { checkBookingId, checkPayload, queueMark } from '@/core/gate';
import { formatBookingId } from '@/domain/common/bookingId';
import type { CheckResult, GateMode } from '@/domain/gate';
import { StaffTabScreen } from '@/features/shell';
import { ReportSightingButton } from '@/features/sighting';
import { useHasPainted } from '@/lib/afterPaint';
import { useAction } from '@/lib/hooks/useAction';
import { GateSyncStatus } from '../components/GateSyncStatus';
import { QrScanner } from '../components/QrScanner';
import { ScanResult } from '../components/ScanResult';
import { TodaysWarnings } from '../components/VerdictPanel';
import type { RecordedMark } from '../useHeadcount';
import { useToday } from '../useToday';
import { CheckboxWarmUp, warmUpVerdict } from '../verdictWarmUp';

const MODE_OPTIONS = toOptions<GateMode>({ entry: 'Entry', exit: 'Exit' });

function LastMarkBanner({ mark: { markId, ticket, summary } }: { mark: RecordedMark }) {
  const undoing = useAction(() => queueMark(ticket, { kind: 'undo', undoneMarkId: markId }));
  const group = ticket.entry.leadName || formatBookingId(ticket.entry.id);
  return (
    <Card role="status" style={{ paddingVertical: SPACING.xs }}>
      {undoing.isSuccess ? (
        <ListRow icon="undo" tone="neutral" title={`${group}: mark undone`} />
      ) : (
        <ListRow
          icon="check-bold"
          title={`${group}: ${summary}`}
          trailing={<Button label="Undo" variant="outlined" isCompact onPress={undoing.run} />}
        />
      )}
    </Card>
  );
}

function TodayLink() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="clipboard-search-outline"
      title={`Today: ${useToday().summary}`}
      description="Find a group without its QR code"
      onPress={() => navigation.navigate('Today')}
    />
  );
}

export function ScanScreen() {
  const isFocused = useIsFocused();
  const [mode, setMode] = useState<GateMode>('entry');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [lastPayload, setLastPayload] = useState<string>();
  const [lastMark, setLastMark] = useState<RecordedMark>();
  const check = useAction((runCheck: () => Promise<CheckResult>) => runCheck(), Keyboard.dismiss);
  const hasPainted = useHasPainted();
  useEffect(() => {
    if (hasPainted) warmUpVerdict();
  }, [hasPainted]);

  function checkScannedCode(payload: string): void {
    check.run(() => checkPayload(payload, mode).finally(() => setLastPayload(payload)));
  }

  function returnToCamera(mark: RecordedMark): void {
    setLastMark(mark);
    check.reset();
  }

  if (check.result)
    return <ScanResult result={check.result} mode={mode} onMarked={returnToCamera} onNext={check.reset} />;
  return (
    <StaffTabScreen title="Scan">
      <Row isSpread canWrap>
        <ChoiceGroup label="Scan mode" isLabelHidden options={MODE_OPTIONS} value={mode} onChange={setMode} />
        <GateSyncStatus />
      </Row>
      {lastMark && <LastMarkBanner key={lastMark.markId} mark={lastMark} />}
      <TodaysWarnings />
      <CameraPermissionGate alternative="You can also enter the booking ID below.">
        {isFocused && (
          <QrScanner
            ignoredPayload={lastPayload}
            isTorchOn={isTorchOn}
            onTorchChange={setIsTorchOn}
            onScan={checkScannedCode}
          />
        )}
      </CameraPermissionGate>
      <ErrorBanner error={check.error} />
      <TodayLink />
      <BookingIdForm
        isLoading={check.isPending}
        onSubmit={(bookingId) => check.run(() => checkBookingId(bookingId, mode))}
      />
      <ReportSightingButton />
      {hasPainted && !lastMark && <CheckboxWarmUp />}
    </StaffTabScreen>
  );
}
