import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Facts } from '@/components/Facts';
import { Card, Column, DashedRule } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useDraftStore } from '@/core/booking';
import { useTrailStore } from '@/core/trail';
import { CHANGE_CUTOFF_MS, FULL_REFUND_CUTOFF_MS, getRefundPercent } from '@/domain/booking';
import { formatRupees } from '@/domain/common/money';
import { formatPeople } from '@/domain/common/text';
import { formatDateTime, formatShortDate, formatTime, toTrailDate } from '@/domain/common/time';
import { formatVehicle } from '@/domain/party';
import { OutdatedAcceptanceBanner } from '@/features/declaration';
import { TripNotices } from '@/features/notice';
import { PassengerRow } from '@/features/party';
import { FareSummary, PaymentResultBanner } from '@/features/payment';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';
import { AlreadyBookedBanners } from '../components/AlreadyBookedBanners';
import { BookingStepScreen, useReturnToStep } from '../components/BookingStepScreen';
import { useCheckout } from '../hooks/useCheckout';

function RefundPolicy({ startsAt }: { startsAt: number }) {
  const refundPercent = getRefundPercent(startsAt, useNow());
  if (refundPercent === 0)
    return (
      <Banner
        tone="warning"
        message="This slot starts within 24 hours, so the booking cannot be cancelled or moved."
      />
    );
  const fullRefundText =
    refundPercent === 100
      ? `Cancel by ${formatDateTime(startsAt - FULL_REFUND_CUTOFF_MS)} for a full refund. `
      : '';
  return (
    <Banner
      tone="neutral"
      message={`${fullRefundText}Until ${formatDateTime(startsAt - CHANGE_CUTOFF_MS)} you can cancel for a 50% refund, or reschedule once. The same refunds apply if only some of you drop out.`}
    />
  );
}

export function ReviewScreen() {
  const returnToStep = useReturnToStep();
  const isOffline = useIsOffline();
  const trek = useTrailStore((state) => state.trek);
  const { hold, passengers } = useDraftStore();
  const { fare, vehicle, missingItems, needsAcceptance, canPay, payment } = useCheckout();

  const footer = hold && (
    <>
      {payment.error ? (
        <ErrorBanner error={payment.error} />
      ) : (
        <PaymentResultBanner bookingId={hold.bookingId} />
      )}
      <Button
        label={fare ? `Pay ${formatRupees(fare.amount)}` : 'Pay'}
        icon="lock-outline"
        isDisabled={!canPay || isOffline}
        isLoading={payment.isPending}
        onPress={payment.run}
      />
    </>
  );

  return (
    <BookingStepScreen step="Review" title="Review and pay" footer={footer}>
      <AlreadyBookedBanners />
      {missingItems.length > 0 && (
        <Card>
          <AppText variant="subheading">Before you can pay</AppText>
          {needsAcceptance && <OutdatedAcceptanceBanner />}
          {missingItems.map(({ message, step }, index) => (
            <ListRow
              key={index}
              icon="alert-outline"
              tone="warning"
              title={message}
              onPress={() => returnToStep(step)}
            />
          ))}
        </Card>
      )}
      {hold && (
        <>
          <TripNotices startsAt={hold.startsAt} />
          <Card>
            {trek && (
              <Column gap="none">
                <AppText variant="subheading">{trek.name}</AppText>
                <AppText variant="caption">Sold by {trek.operatorName}</AppText>
              </Column>
            )}
            <Facts
              facts={[
                { icon: 'calendar', label: 'Date', value: formatShortDate(toTrailDate(hold.startsAt)) },
                { icon: 'clock-outline', label: 'Start', value: formatTime(hold.startsAt) },
                { icon: 'account-multiple-outline', label: 'Party', value: formatPeople(hold.count) },
              ]}
            />
            <DashedRule />
            {fare && <FareSummary fare={fare} totalLabel="Total" />}
          </Card>
          <RefundPolicy startsAt={hold.startsAt} />
        </>
      )}
      <Card>
        {passengers.map((passenger) => (
          <PassengerRow key={passenger.id} passenger={passenger} />
        ))}
        <ListRow icon="car-outline" title={formatVehicle(vehicle)} />
      </Card>
    </BookingStepScreen>
  );
}
