import * as Linking from 'expo-linking';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ProgressLine } from '@/components/ProgressLine';
import { callOperation, getEnvironment, useOperation } from '@/core/server';
import { type Booking, formatInvitationCode, isInvitable } from '@/domain/booking';
import { formatCount } from '@/domain/common/text';
import { formatFullDateTime } from '@/domain/common/time';
import { listAdults, type Passenger } from '@/domain/party';
import { shareText } from '@/lib/device/sharing';
import { useAction } from '@/lib/hooks/useAction';

function createInvitationText(booking: Booking, { name }: Passenger, code: string): string {
  const { webUrl } = getEnvironment();
  const link = webUrl ? `${webUrl}/join/${code}` : Linking.createURL(`join/${code}`);
  return [
    `${name}, you have a place on the ${booking.trekName} trek on ${formatFullDateTime(booking.startsAt)}.`,
    `Answer your own health questions and get the ticket on your phone: ${link}`,
    `Or open Shola Pass, go to Trips, and join with the code ${formatInvitationCode(code)}. It is only for you.`,
  ].join('\n\n');
}

function InvitationRow({ booking, passenger }: { booking: Booking; passenger: Passenger }) {
  const reference = { bookingId: booking.id, passengerId: passenger.id };
  const code = booking.invitationCodes[passenger.id];
  const withdrawal = useOperation('withdrawInvitation');
  const sharing = useAction(async () => {
    const sharedCode =
      code ?? (await callOperation('createInvitation', reference)).booking.invitationCodes[passenger.id];
    return sharedCode && shareText(createInvitationText(booking, passenger, sharedCode));
  });
  const shareLabel = code ? 'Remind' : 'Invite';
  return (
    <Column gap="none">
      <ListRow
        icon={code ? 'email-fast-outline' : 'account-question-outline'}
        tone="neutral"
        title={passenger.name}
        description={code ? 'Invited' : 'Not invited yet'}
        trailing={
          isInvitable(booking, passenger) && (
            <Button
              label={shareLabel}
              accessibleLabel={`${shareLabel} ${passenger.name}`}
              variant={code ? 'outlined' : 'filled'}
              isCompact
              isLoading={sharing.isPending}
              onPress={sharing.run}
            />
          )
        }
      />
      {code ? (
        <Row isSpread canWrap>
          <AppText variant="label" selectable>
            Code {formatInvitationCode(code)}
          </AppText>
          <Button
            label="Withdraw"
            accessibleLabel={`Withdraw the invitation of ${passenger.name}`}
            variant="text"
            isCompact
            isDestructive
            isLoading={withdrawal.isPending}
            onPress={() => withdrawal.run(reference)}
          />
        </Row>
      ) : null}
      {code && sharing.result === 'copied' ? (
        <Banner tone="success" message="The invitation is copied. Paste it in a message to them." />
      ) : null}
      <ErrorBanner error={sharing.error ?? withdrawal.error} />
    </Column>
  );
}

export function GroupInvitations({ booking }: { booking: Booking }) {
  const adults = listAdults(booking.passengers);
  const unconfirmedAdults = adults.filter(
    ({ id }) => id !== booking.signerId && !booking.companionUserIds[id],
  );
  // A booking of format 1 has no signer until the server has migrated it.
  if (booking.signerId === null || adults.every(({ id }) => id === booking.signerId)) return null;
  const confirmedCount = adults.length - unconfirmedAdults.length;
  return (
    <Card>
      <AppText variant="subheading">
        {confirmedCount} of {formatCount(adults.length, 'adult')} {confirmedCount === 1 ? 'has' : 'have'}{' '}
        confirmed
      </AppText>
      <ProgressLine label="Adults who have confirmed" fraction={confirmedCount / adults.length} />
      {unconfirmedAdults.length > 0 && (
        <AppText variant="caption">
          Each adult who joins answers their own health questions, and gets the ticket, warnings and SOS on
          their phone. Nobody is refused at the gate for not joining.
        </AppText>
      )}
      {unconfirmedAdults.map((passenger) => (
        <InvitationRow key={passenger.id} booking={booking} passenger={passenger} />
      ))}
    </Card>
  );
}
