import { useAction } from '@/lib/hooks/useAction';
import { parseEmergencyContact } from '@/domain/common/contact';
import type { ParsedInput } from '@/domain/contract/operations';
import { AppError, hasErrorCode } from '@/domain/common/errors';
import { calculateFare } from '@/domain/booking/fare';
import { findPartyProblems } from '@/domain/party/passenger';
import { parseOptionalVehicle } from '@/domain/party/vehicle';
import { useDraftStore } from '@/core/booking/draftStore';
import { expireDraftHold, setDraftIdDocument } from '@/core/booking/holdActions';
import { callOperation } from '@/core/server/operations';
import { payOrder } from '@/core/payment/paymentStore';
import { savePreferences } from '@/core/account/profileStore';
import { useTrailStore } from '@/core/trail/trailStore';
import { describeDeclarationProblem } from '@/features/declaration/describeDeclaration';
import { useDeclarationDraft } from '@/features/declaration/hooks/useDeclarationDraft';
import { describePartyProblem } from '@/features/party/describePassenger';
import type { StepName } from '../components/BookingStepScreen';

interface MissingItem {
  message: string;
  step: StepName;
}

async function startCheckout(input: ParsedInput<'createOrder'>): Promise<void> {
  const { bookingId, emergencyContact } = input;
  try {
    const order = await callOperation('createOrder', input);
    await useDraftStore.update({ orderId: order.orderId });
    // The booking has its own copy, so a failure only means typing the contact again next time.
    if (emergencyContact) savePreferences({ emergencyContact }).catch(() => {});
    await payOrder(bookingId, order);
  } catch (error) {
    if (hasErrorCode(error, 'hold_expired', 'slot_closed')) return expireDraftHold();
    if (error instanceof AppError && error.code === 'id_document_missing')
      setDraftIdDocument(error.details.passengerId ?? '', null);
    throw error;
  }
}

export function useCheckout() {
  const { hold, passengers, vehicle: vehicleFields } = useDraftStore();
  const trek = useTrailStore((state) => state.trek);
  const { submission, problems: declarationProblems, emergencyContactFields } = useDeclarationDraft();
  const vehicle = parseOptionalVehicle(vehicleFields);
  const emergencyContact = parseEmergencyContact(emergencyContactFields);
  const fare = trek && calculateFare(trek, passengers);

  const missingItems: MissingItem[] = [
    ...findPartyProblems(passengers, hold?.count ?? 0).map((problem) => ({
      message: describePartyProblem(problem),
      step: 'Passengers' as const,
    })),
    ...declarationProblems.map((problem) => ({
      message: describeDeclarationProblem(problem),
      step: 'Declarations' as const,
    })),
  ];
  if (!vehicle.success) missingItems.push({ message: 'Correct the vehicle registration', step: 'Vehicle' });
  if (!emergencyContact.success)
    missingItems.push({ message: 'Complete or clear the emergency contact', step: 'Declarations' });

  const canPay = hold && fare && submission && missingItems.length === 0;
  const payment = useAction(async () => {
    if (!canPay) return;
    await startCheckout({
      bookingId: hold.bookingId,
      passengers,
      vehicle: vehicle.data ?? null,
      emergencyContact: emergencyContact.data ?? null,
      declarations: submission,
      expectedAmount: fare.amount,
    });
  });
  const needsAcceptance = submission?.waiverAccepted === false;
  return {
    fare,
    vehicle: vehicle.data ?? null,
    missingItems,
    needsAcceptance,
    canPay: Boolean(canPay),
    payment,
  };
}
