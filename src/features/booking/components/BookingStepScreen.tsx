import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen, type ScreenProps } from '@/components/Screen';
import { Stepper } from '@/components/Stepper';
import { useDraftStore, useIsDraftHeld } from '@/core/booking';
import { usePendingPayment } from '@/core/payment';
import { SECOND_MS } from '@/domain/common/time';
import { CheckingPayment } from '@/features/payment';
import { OfflineBanner } from '@/features/shell';
import { useIsKeyboardVisible } from '@/lib/hooks/useIsKeyboardVisible';
import { useNow } from '@/lib/hooks/useNow';
import { HoldCountdown, HoldRenewal } from './HoldStatus';

const BOOKING_STEPS = [
  { label: 'Slot', icon: 'calendar' },
  { label: 'Passengers', icon: 'account-multiple' },
  { label: 'Vehicle', icon: 'car' },
  { label: 'Declarations', icon: 'clipboard-pulse' },
  { label: 'Review', icon: 'credit-card-outline' },
] as const;

export type StepName = (typeof BOOKING_STEPS)[number]['label'];

export function useReturnToStep(): (step: StepName) => void {
  const navigation = useNavigation();
  return (step) =>
    navigation.dispatch(
      step === 'Slot' ? StackActions.popTo('Tabs', { screen: 'Book' }) : StackActions.popTo(step),
    );
}

interface BookingStepScreenProps extends Pick<ScreenProps, 'footer' | 'scrollRef' | 'children'> {
  step: StepName;
  title?: string;
}

/** The frame of every booking step: stepper, hold countdown, and the states that replace a step. */
export function BookingStepScreen({
  step,
  title = step,
  footer,
  scrollRef,
  children,
}: BookingStepScreenProps) {
  const navigation = useNavigation();
  const returnToStep = useReturnToStep();
  const isExpired = !useIsDraftHeld(useNow(SECOND_MS));
  const isKeyboardVisible = useIsKeyboardVisible();
  const hold = useDraftStore((state) => state.hold);
  const pendingPayment = usePendingPayment(hold?.bookingId);

  if (!hold) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="calendar-plus"
          title="No booking in progress"
          message="Any pass that you have paid for is in Trips."
        >
          <Button label="Choose a slot" onPress={() => returnToStep('Slot')} />
          <Button
            label="See my trips"
            variant="text"
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Trips' }))}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (pendingPayment)
    return (
      <Screen title={title}>
        <CheckingPayment payment={pendingPayment} />
      </Screen>
    );

  const pinnedContent = (
    <>
      {!isKeyboardVisible && (
        <Stepper
          steps={BOOKING_STEPS}
          currentIndex={BOOKING_STEPS.findIndex(({ label }) => label === step)}
          onStepPress={(index) => returnToStep(BOOKING_STEPS[index]?.label ?? 'Slot')}
        />
      )}
      <HoldCountdown hold={isExpired ? { ...hold, expiresAt: 0 } : hold} />
    </>
  );
  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      pinnedContent={pinnedContent}
      footer={isExpired ? <HoldRenewal hold={hold} /> : footer}
    >
      <OfflineBanner message="Connect to book. What you have entered is saved on this phone." />
      {children}
    </Screen>
  );
}
