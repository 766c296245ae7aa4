import { useNavigation } from '@react-navigation/native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useLiveDocument, useLiveQuery } from '@/core/server';
import { CHANNEL_LABELS, hasJobStopped, SAFETY_CHANNELS, selectChannelStatuses } from '@/domain/system';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';

/** Warns when an SOS or an overdue alert might not reach the control room. */
export function AlarmChannelBanner() {
  const navigation = useNavigation();
  const now = useNow();
  const isOffline = useIsOffline();
  const { data: statuses = [] } = useLiveQuery(selectChannelStatuses());
  const { data: lastRun } = useLiveDocument('jobRuns', 'minuteJobs');
  const problems = statuses
    .filter(({ id, failure }) => failure && SAFETY_CHANNELS.includes(id))
    .map(({ id }) => `${CHANNEL_LABELS[id]} is failing.`);
  if (lastRun && !isOffline && hasJobStopped(lastRun, now)) problems.push('Overdue checks have stopped.');
  if (problems.length === 0) return null;
  return (
    <Banner
      tone="danger"
      title="Alerts may not reach the control room"
      message={`${problems.join(' ')} Keep this tab in view.`}
    >
      <Button
        label="System status"
        isCompact
        isDestructive
        onPress={() => navigation.navigate('SystemStatus')}
      />
    </Banner>
  );
}
