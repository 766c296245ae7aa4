import { useIsFocused } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { BookingIdForm } from '@/components/BookingIdForm';
import { Button } from '@/components/Button';
import { CameraPermissionGate } from '@/components/CameraPermissionGate';
import { ChoiceGroup, toOptions } from '@/components/Choices';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Layout';
import { checkBookingId, checkPayload, queueMark } from '@/core/gate';
import { type CheckResult, type GateMode, isAdmission, type Verdict } from '@/domain/gate';
import { StaffTabScreen } from '@/features/shell';
import { ReportSightingButton } from '@/features/sighting';
import { useAction } from '@/lib/hooks/useAction';
import { ExitButton } from '../components/ExitButton';
import { GateSyncStatus } from '../components/GateSyncStatus';
import { QrScanner } from '../components/QrScanner';
import { VerdictPanel } from '../components/VerdictPanel';
import { useLiveVerdict } from '../useLiveVerdict';
import { describeVerdict, getVerdictTone } from '../verdictText';

const MODE_OPTIONS = toOptions<GateMode>({ entry: 'Entry', exit: 'Exit' });
const EXIT_VERDICTS: Verdict[] = ['exit', 'exit_without_entry', 'already_entered'];
const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

function announceResult(result: CheckResult): void {
  Keyboard.dismiss();
  void notificationAsync(HAPTIC_TYPES[getVerdictTone(result.verdict)]);
  AccessibilityInfo.announceForAccessibility(describeVerdict(result).join('. '));
}

interface ScanResultProps {
  scanResult: CheckResult;
  mode: GateMode;
  onNext: () => void;
}

function ScanResult({ scanResult, mode, onNext }: ScanResultProps) {
  const result = useLiveVerdict(scanResult, mode);
  const { verdict, ticket } = result;
  const [recordedMark, setRecordedMark] = useState<'Entry' | 'Exit' | null>(null);
  const entryMarking = useAction(queueMark, () => setRecordedMark('Entry'));

  if (recordedMark) {
    return (
      <StaffTabScreen title="Scan" footer={<Button label="Scan next" icon="qrcode-scan" onPress={onNext} />}>
        <GateSyncStatus />
        <EmptyState
          icon="check-bold"
          title={`${recordedMark} recorded`}
          message="It is saved on this phone and sent automatically."
        />
      </StaffTabScreen>
    );
  }

  const canEnter = ticket && isAdmission(verdict);
  const canExit = ticket && EXIT_VERDICTS.includes(verdict);
  const footer = (
    <Row canWrap gap="md">
      <Button label="Scan next" variant={canEnter || canExit ? 'outlined' : 'filled'} onPress={onNext} />
      {canEnter && (
        <Button
          label="Mark entry"
          isLoading={entryMarking.isPending}
          onPress={() => entryMarking.run('entry', ticket)}
        />
      )}
      {canExit && <ExitButton ticket={ticket} onMarked={() => setRecordedMark('Exit')} />}
    </Row>
  );
  return (
    <StaffTabScreen title="Scan" footer={footer}>
      <VerdictPanel result={result} />
    </StaffTabScreen>
  );
}

export function ScanScreen() {
  const isFocused = useIsFocused();
  const [mode, setMode] = useState<GateMode>('entry');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const check = useAction((runCheck: () => Promise<CheckResult>) => runCheck(), announceResult);
  if (check.result) return <ScanResult scanResult={check.result} mode={mode} onNext={check.reset} />;

  return (
    <StaffTabScreen title="Scan">
      <ChoiceGroup label="Scan mode" isLabelHidden options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <GateSyncStatus />
      <CameraPermissionGate alternative="You can also enter the booking ID below.">
        {isFocused && (
          <QrScanner
            isTorchOn={isTorchOn}
            onTorchChange={setIsTorchOn}
            onScan={(payload) => check.run(() => checkPayload(payload, mode))}
          />
        )}
      </CameraPermissionGate>
      <ErrorBanner error={check.error} />
      <BookingIdForm
        isLoading={check.isPending}
        onSubmit={(bookingId) => check.run(() => checkBookingId(bookingId, mode))}
      />
      <ReportSightingButton />
    </StaffTabScreen>
  );
}
