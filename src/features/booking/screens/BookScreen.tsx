import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { DataView } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { type DraftHold, useDraftStore, useIsDraftHeld } from '@/core/booking';
import { usePendingPayment } from '@/core/payment';
import { useSlots, useTrailStore } from '@/core/trail';
import { useWaitlistStore } from '@/core/waitlist';
import { formatRupees } from '@/domain/common/money';
import { formatCount } from '@/domain/common/text';
import { MIN_AGE } from '@/domain/party';
import type { Trek } from '@/domain/trail';
import { CheckingPayment } from '@/features/payment';
import { WaitlistPrompt } from '@/features/waitlist';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { ConnectToBook } from '../components/ConnectToBook';
import { DraftBanner } from '../components/DraftBanner';
import { PartySizeField } from '../components/PartySizeField';
import { SlotPicker } from '../components/SlotPicker';
import { useSlotSelection } from '../hooks/useSlotSelection';

function FareGuide({ trek, count }: { trek: Trek; count: number }) {
  return (
    <Column gap="none">
      <Row isSpread canWrap gap="none">
        <AppText variant="strong" isScaleLimited>
          {formatRupees(count * trek.farePerAdult)} for {formatCount(count, 'adult')}
        </AppText>
        {trek.childMaxAge >= MIN_AGE && (
          <AppText variant="caption" isScaleLimited>
            {formatRupees(trek.farePerChild)} a child up to {trek.childMaxAge}
          </AppText>
        )}
      </Row>
      <AppText variant="caption" isScaleLimited>
        A slot is held for 15 minutes. Have everyone&apos;s name, age, ID and health details ready.
      </AppText>
    </Column>
  );
}

export function BookScreen() {
  const now = useNow();
  const slots = useSlots(now);
  const isOffline = useIsOffline();
  const trek = useTrailStore((state) => state.trek);
  const hold = useDraftStore((state) => state.hold);
  const isHeld = useIsDraftHeld(now);
  const heldSlotId = isHeld ? hold?.slotId : undefined;
  const offer = useWaitlistStore(({ entries }) =>
    entries.find(({ offerExpiresAt }) => (offerExpiresAt ?? 0) > now),
  );
  const pendingPayment = usePendingPayment(hold?.bookingId);
  // The chosen size applies until the hold changes. The hold's own size then takes over.
  const [choice, setChoice] = useState<{ count: number; hold: DraftHold | null }>();
  const count = choice?.hold === hold ? choice.count : (hold?.count ?? 1);
  const { selectSlot, loadingSlotId, error, clearError } = useSlotSelection();

  function selectCount(nextCount: number): void {
    setChoice({ count: nextCount, hold });
    clearError();
  }

  if (isOffline || pendingPayment) {
    return (
      <Screen title="Book" isTab>
        {pendingPayment ? <CheckingPayment payment={pendingPayment} /> : <ConnectToBook />}
      </Screen>
    );
  }

  const footer =
    trek &&
    Boolean(slots.data?.length) &&
    (error ? <ErrorBanner error={error} /> : <FareGuide trek={trek} count={count} />);
  return (
    <Screen title="Book" isTab footer={footer}>
      {hold && <DraftBanner hold={hold} isHeld={isHeld} />}
      <DataView source={slots}>
        {(data) =>
          data.length === 0 ? (
            <EmptyState
              icon="calendar-clock"
              title="Booking has not opened"
              message="The trail office has not published any dates yet. Please check back."
            />
          ) : (
            <Column>
              <PartySizeField value={count} onChange={selectCount} />
              <SlotPicker
                slots={data}
                now={now}
                loadingSlotId={loadingSlotId}
                selectedSlotId={hold?.slotId}
                heldSlotId={heldSlotId ?? offer?.slotId}
                renderSlotFooter={(slot) =>
                  slot.id !== heldSlotId && (
                    <WaitlistPrompt key={slot.id} slot={slot} count={count} now={now} />
                  )
                }
                onSelect={(slot) => selectSlot(slot.id, slot.id === offer?.slotId ? offer.count : count)}
                onDateChange={clearError}
              />
            </Column>
          )
        }
      </DataView>
    </Screen>
  );
}
