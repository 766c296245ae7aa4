import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { EmptyState } from '@/components/EmptyState';
import { FormTextField } from '@/components/FormFields';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { CODE_INPUT_PROPS } from '@/components/TextField';
import { useAuthenticatedUserId, useNeedsSignIn } from '@/core/account';
import { useLiveDocument, useOperationQuery } from '@/core/server';
import { hasErrorCode } from '@/domain/common/errors';
import { OPERATIONS } from '@/domain/contract';
import { CURRENT_FORM_ID } from '@/domain/declaration';
import { JoinForm } from '../components/JoinForm';

const TITLE = 'Join a trip';

function CodeForm({ initialCode, onSubmit }: { initialCode: string; onSubmit: (code: string) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(OPERATIONS.readInvitation.input),
    defaultValues: { code: initialCode },
  });
  const submitForm = handleSubmit(({ code }) => onSubmit(code));
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label="Invitation code"
        hint="The person who booked sends it to you."
        {...CODE_INPUT_PROPS}
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Continue" onPress={submitForm} />
    </>
  );
}

export function JoinScreen({ navigation, route }: RouteProps<{ code?: string } | undefined>) {
  const code = route.params?.code ?? '';
  const needsSignIn = useNeedsSignIn();
  const userId = useAuthenticatedUserId();
  const invitation = useOperationQuery('readInvitation', code && userId ? { code } : null);
  const formSource = useLiveDocument('declarationForms', CURRENT_FORM_ID);
  const openTicket = (bookingId: string) => navigation.replace('Ticket', { bookingId });

  if (needsSignIn) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="account-multiple-plus-outline"
          title="Sign in to join"
          message="Use your own number or e-mail address. You will then see whose place the invitation is for."
        >
          <Button label="Sign in" onPress={() => navigation.navigate('SignIn', { shouldReturn: true })} />
        </EmptyState>
      </Screen>
    );
  }
  if (!code || hasErrorCode(invitation.error, 'invitation_refused', 'invalid_input')) {
    return (
      <Screen title={TITLE}>
        <ErrorBanner error={invitation.error} />
        <CodeForm initialCode={code} onSubmit={(typedCode) => navigation.setParams({ code: typedCode })} />
      </Screen>
    );
  }
  if (!invitation.data || !formSource.data)
    return (
      <Screen title={TITLE}>
        <DataView<unknown> source={invitation.data ? formSource : invitation} />
      </Screen>
    );

  const { bookingId, isAccepted, passengerName } = invitation.data;
  if (!isAccepted)
    return (
      <JoinForm
        code={code}
        invitation={invitation.data}
        form={formSource.data}
        onJoined={() => openTicket(bookingId)}
      />
    );
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="check-circle-outline"
        title="You have already joined"
        message={`You are on this trip as ${passengerName}.`}
      >
        <Button label="View ticket" onPress={() => openTicket(bookingId)} />
      </EmptyState>
    </Screen>
  );
}
