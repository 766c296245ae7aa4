import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { FormScreen } from '@/components/FormScreen';
import { Card, DashedRule, DetailRow } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Checkbox } from '@/components/Toggles';
import { payOrder, usePendingPayment } from '@/core/payment';
import { callOperation } from '@/core/server';
import {
  type Booking,
  countReplacementsLeft,
  findPartyRestriction,
  findReplacementRestriction,
  quoteReplacement,
  withPassenger,
} from '@/domain/booking';
import { formatRupees } from '@/domain/common/money';
import { formatCount } from '@/domain/common/text';
import type { OperationInput } from '@/domain/contract';
import {
  type DeclarationForm,
  EMPTY_STATEMENT,
  findPassengerProblem,
  toPassengerStatement,
} from '@/domain/declaration';
import { isMinor, listAdults, type Passenger } from '@/domain/party';
import type { Trek } from '@/domain/trail';
import { DraftHealthQuestions, ResponsibleAdultFields, WaiverPanel } from '@/features/declaration';
import { PassengerRow } from '@/features/party';
import { CheckingPaymentBanner, PaymentResultBanner } from '@/features/payment';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';
import { useChangeBlocker } from '../useChangeBlocker';
import { NewAdultCards, useNewAdults } from './NewAdultCards';

async function submitReplacement(input: OperationInput<'replacePassenger'>): Promise<void> {
  const { order } = await callOperation('replacePassenger', input);
  if (order) await payOrder(input.bookingId, order);
}

interface ReplacementDeclarationProps {
  booking: Booking;
  replaced: Passenger;
  newcomer: Passenger;
  form: DeclarationForm;
  trek: Trek;
  onEdit: () => void;
}

/** The second step of a replacement: the newcomer's declaration, the exact result, and any payment. */
export function ReplacementDeclaration({
  booking,
  replaced,
  newcomer,
  form,
  trek,
  onEdit,
}: ReplacementDeclarationProps) {
  const now = useNow();
  const [earlierForm] = useState(form);
  const [draft, setDraft] = useState(EMPTY_STATEMENT);
  const [acceptedVersion, setAcceptedVersion] = useState<number | null>(null);
  const replacement = useAction(submitReplacement);
  const pendingPayment = usePendingPayment(booking.id);

  const passengers = withPassenger(booking, replaced.id, newcomer);
  const newAdults = useNewAdults(booking, passengers);
  const statement = toPassengerStatement(form, newcomer, draft, passengers);
  const { amountDue } = quoteReplacement(booking, replaced.id, newcomer, trek);
  const isAccepted = acceptedVersion === form.version;
  const problemCode =
    findPassengerProblem(
      form,
      newcomer,
      statement,
      listAdults(passengers).map(({ id }) => id),
    ) ?? (isAccepted ? null : 'waiver_not_accepted');
  const blocker = useChangeBlocker(
    findReplacementRestriction(booking, replaced.id, now) ?? findPartyRestriction(passengers),
    problemCode ? { code: problemCode, passenger: newcomer } : newAdults.problem,
  );
  const signerName = booking.passengers.find(({ id }) => id === booking.signerId)?.name ?? booking.leadName;

  const submitForm = () =>
    replacement.run({
      bookingId: booking.id,
      replacedId: replaced.id,
      passenger: newcomer,
      statement,
      formVersion: form.version,
      waiverAccepted: true,
      responsibleAdults: newAdults.responsibleAdults,
      expectedAmount: amountDue,
    });

  return (
    <FormScreen
      title="Replace passenger"
      submitLabel={amountDue > 0 ? `Pay ${formatRupees(amountDue)} and replace` : 'Replace passenger'}
      onSubmit={submitForm}
      isDirty={!pendingPayment}
      disabledReason={pendingPayment ? 'Checking payment' : blocker}
      status={{ ...replacement, isSuccess: booking.passengerIds.includes(newcomer.id) }}
      footer={
        pendingPayment ? (
          <CheckingPaymentBanner payment={pendingPayment} />
        ) : (
          <PaymentResultBanner bookingId={booking.id} />
        )
      }
    >
      <Card gap="sm">
        <ListRow
          icon="account-minus-outline"
          tone="neutral"
          title={replaced.name}
          description="Leaves this booking"
        />
        <PassengerRow passenger={newcomer} onPress={onEdit} />
        <DashedRule />
        <DetailRow label="To pay" value={amountDue > 0 ? formatRupees(amountDue) : 'Nothing'} />
        <AppText variant="caption">
          A higher fare is charged, and a lower one is not refunded.{' '}
          {formatCount(countReplacementsLeft(booking) - 1, 'replacement')} left after this.
        </AppText>
      </Card>
      <Card role="group" aria-label={newcomer.name}>
        <AppText variant="subheading">Health of {newcomer.name}</AppText>
        {isMinor(newcomer) && (
          <ResponsibleAdultFields
            minor={newcomer}
            passengers={newAdults.candidates}
            statement={draft}
            onChange={(changes) => setDraft({ ...draft, ...changes })}
          />
        )}
        <DraftHealthQuestions
          questions={form.questions}
          earlierForm={earlierForm}
          statement={draft}
          onChange={setDraft}
        />
      </Card>
      <NewAdultCards newAdults={newAdults} />
      <WaiverPanel form={form} earlierForm={earlierForm}>
        <Checkbox
          label={`I, ${signerName}, have read the waiver and accept it for ${newcomer.name}.`}
          value={isAccepted}
          onChange={(isChecked) => setAcceptedVersion(isChecked ? form.version : null)}
        />
      </WaiverPanel>
    </FormScreen>
  );
}
