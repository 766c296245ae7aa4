import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { Card, Row, Section } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { COLORS } from '@/constants/colors';
import { callOperation } from '@/core/server/operations';
import { useRequest } from '@/core/server/useServerData';
import { DAY_MS, formatDateTime, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { useAction } from '@/lib/hooks/useAction';
import { useInterval } from '@/lib/hooks/useInterval';
import { useNow } from '@/lib/hooks/useNow';
import type { ReceivedMessage } from '../fakes/FakeInbox';
import { callControlApi } from './stackAddress';

const CLOCK_STEPS = {
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+8 h': 8 * HOUR_MS,
  '+1 day': DAY_MS,
  'Real time': null,
};

async function moveClock(advanceMs: number | null): Promise<void> {
  await callControlApi('clock', { advanceMs });
  await callOperation('getServerTime', {});
}

function DevSheet({ onClose }: { onClose: () => void }) {
  const now = useNow();
  const clockMove = useAction(moveClock);
  const messages = useRequest('messages', () => callControlApi<ReceivedMessage[]>('messages'));
  useInterval(messages.refetch, 1500);
  return (
    <Sheet title="Dev panel" onClose={onClose}>
      <AppText variant="label">Server clock: {formatDateTime(now)} IST</AppText>
      <Row canWrap>
        {Object.entries(CLOCK_STEPS).map(([label, advanceMs]) => (
          <Button
            key={label}
            label={label}
            variant="outlined"
            isCompact
            isDisabled={clockMove.isPending}
            onPress={() => clockMove.run(advanceMs)}
          />
        ))}
      </Row>
      <ErrorBanner error={clockMove.error} />
      <Section title="Sent mail and SMS">
        <DataView source={messages}>
          {(data) =>
            [...data].reverse().map(({ channel, to, subject, text }, index) => (
              <Card key={index} gap="xs">
                <AppText variant="label">
                  {channel === 'sms' ? 'SMS' : subject} · {to}
                </AppText>
                <AppText variant="caption" color={COLORS.text} selectable>
                  {text.trim()}
                </AppText>
              </Card>
            ))
          }
        </DataView>
      </Section>
    </Sheet>
  );
}

/** A tab in the right gutter, where it covers none of the app's controls. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        hitSlop={{ left: 8 }}
        style={styles.tab}
      >
        <AppText variant="tiny" color={COLORS.onPrimary} isCentered isScaleLimited>
          {'D\nE\nV'}
        </AppText>
      </Pressable>
      {isOpen && <DevSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '42%',
    width: 16,
    paddingVertical: 8,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: COLORS.text,
  },
});
