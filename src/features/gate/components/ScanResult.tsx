import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import type { CheckedTicket, CheckResult, GateMode } from '@/domain/gate';
import { StaffTabScreen } from '@/features/shell';
import { type RecordedMark, useHeadcount } from '../useHeadcount';
import { useLiveVerdict } from '../useLiveVerdict';
import { HeadcountFields, MarkControls } from './HeadcountFields';
import { TodaysWarnings, VerdictPanel } from './VerdictPanel';

interface ScanResultProps {
  result: CheckResult;
  mode: GateMode;
  onMarked: (mark: RecordedMark) => void;
  onNext: () => void;
}

function TicketResult({
  result,
  ticket,
  mode,
  onMarked,
  onNext,
}: ScanResultProps & { ticket: CheckedTicket }) {
  const headcount = useHeadcount(ticket, mode, onMarked);
  return (
    <StaffTabScreen
      title="Scan"
      footer={
        <MarkControls headcount={headcount}>
          <Button label="Scan next" variant={headcount.isMarkable ? 'outlined' : 'filled'} onPress={onNext} />
        </MarkControls>
      }
    >
      <VerdictPanel result={result} />
      {mode === 'entry' && headcount.isMarkable && <TodaysWarnings />}
      <HeadcountFields headcount={headcount} />
      <GroupLink bookingId={ticket.entry.id} />
    </StaffTabScreen>
  );
}

export function GroupLink({ bookingId }: { bookingId: string }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Open the group's page"
      variant="text"
      isCompact
      onPress={() => navigation.navigate('Group', { bookingId })}
    />
  );
}

export function ScanResult(props: ScanResultProps) {
  const result = useLiveVerdict(props.result, props.mode);
  if (result.ticket) return <TicketResult {...props} result={result} ticket={result.ticket} />;
  return (
    <StaffTabScreen title="Scan" footer={<Button label="Scan next" onPress={props.onNext} />}>
      <VerdictPanel result={result} />
    </StaffTabScreen>
  );
}
