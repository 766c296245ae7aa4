import { savePreferences } from '@/core/account';
import { expireDraftHold, setDraftIdDocument, useDraftStore } from '@/core/booking';
import { payOrder } from '@/core/payment';
import { callOperation } from '@/core/server';
import { useTrailStore } from '@/core/trail';
import { calculateFare } from '@/domain/booking';
import { parseEmergencyContact, parseOptionalMobileNumber } from '@/domain/common/contactFields';
import { AppError, hasErrorCode } from '@/domain/common/errors';
import type { ParsedInput } from '@/domain/contract';
import { findPartyProblems, parseOptionalVehicle } from '@/domain/party';
import { describeDeclarationProblem, useDeclarationDraft } from '@/features/declaration';
import { describePartyProblem } from '@/features/party';
import { useAction } from '@/lib/hooks/useAction';
import type { StepName } from '../components/BookingStepScreen';
import { useDraftMobileNumber } from './useDraftMobileNumber';

interface MissingItem {
  message: string;
  step: StepName;
}

async function startCheckout(input: ParsedInput<'createOrder'>): Promise<void> {
  const { bookingId, emergencyContact, leadPhone } = input;
  try {
    const { order } = await callOperation('createOrder', input);
    if (leadPhone) await savePreferences({ mobileNumber: leadPhone });
    if (emergencyContact) await savePreferences({ emergencyContact });
    await payOrder(bookingId, order);
  } catch (error) {
    if (hasErrorCode(error, 'hold_expired', 'slot_closed')) return expireDraftHold();
    if (error instanceof AppError && error.code === 'id_document_missing')
      setDraftIdDocument(error.details.itemId ?? '', null);
    throw error;
  }
}

export function useCheckout() {
  const { hold, passengers, vehicle: vehicleFields } = useDraftStore();
  const trek = useTrailStore((state) => state.trek);
  const { submission, problems: declarationProblems, emergencyContactFields } = useDeclarationDraft();
  const vehicle = parseOptionalVehicle(vehicleFields);
  const emergencyContact = parseEmergencyContact(emergencyContactFields);
  const leadPhone = parseOptionalMobileNumber(useDraftMobileNumber() ?? '');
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
  if (!leadPhone.success) missingItems.push({ message: 'Correct the mobile number', step: 'Vehicle' });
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
      leadPhone: leadPhone.data ?? null,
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
