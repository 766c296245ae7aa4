import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { Row } from '@/components/Layout';
import { RidgeDrawing } from '@/components/RidgeDrawing';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { CONTACT_INPUT_PROPS } from '@/components/TextField';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { requestCode, signIn } from '@/core/account';
import { formatContact } from '@/domain/common/contact';
import { formatCountdown, SECOND_MS } from '@/domain/common/time';
import { OPERATIONS } from '@/domain/contract';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';

interface CodeRequest {
  contact: string;
  resendAt: number;
  codeLength: number;
}

function ContactStep({
  initialContact,
  onSent,
}: {
  initialContact: string;
  onSent: (request: CodeRequest) => void;
}) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(OPERATIONS.requestCode.input),
    defaultValues: { contact: initialContact },
  });
  const request = useAction(requestCode, onSent);
  const submitForm = handleSubmit(({ contact }) => request.run(contact));
  return (
    <>
      <View style={styles.drawing}>
        <RidgeDrawing />
      </View>
      <AppText variant="heading">Welcome to Shola Pass</AppText>
      <FormTextField
        control={control}
        name="contact"
        label="Mobile number or e-mail"
        hint="We will send you a code. No password needed."
        {...CONTACT_INPUT_PROPS}
        autoComplete="username"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={request.error} />
      <Button label="Send code" isLoading={request.isPending} onPress={submitForm} />
    </>
  );
}

interface CodeStepProps {
  request: CodeRequest;
  onSignedIn: () => void;
  onChangeContact: () => void;
}

function CodeStep({ request, onSignedIn, onChangeContact }: CodeStepProps) {
  const { contact } = request;
  const [requestId] = useState(randomUUID);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(OPERATIONS.verifyCode.input.pick({ code: true })),
    defaultValues: { code: '' },
  });
  const verification = useAction((code: string) => signIn(contact, code, requestId), onSignedIn);
  const resend = useAction(requestCode, verification.reset);
  const resendDelayMs = (resend.result ?? request).resendAt - useNow(SECOND_MS);
  const submitForm = handleSubmit(({ code }) => verification.run(code));
  return (
    <>
      <AppText variant="heading">Enter your code</AppText>
      <AppText color={COLORS.textSecondary}>
        We sent it to {formatContact(contact)}. It lasts 10 minutes.
      </AppText>
      <FormTextField
        control={control}
        name="code"
        label={`${(resend.result ?? request).codeLength}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={verification.error} />
      <ErrorBanner error={resend.error} />
      <Button label="Sign in" isLoading={verification.isPending} onPress={submitForm} />
      <Row isSpread canWrap>
        <Button
          label={resendDelayMs > 0 ? `Resend in ${formatCountdown(resendDelayMs)}` : 'Resend code'}
          variant="text"
          isCompact
          isDisabled={resendDelayMs > 0}
          isLoading={resend.isPending}
          onPress={() => resend.run(contact)}
        />
        <Button label="Change number or e-mail" variant="text" isCompact onPress={onChangeContact} />
      </Row>
    </>
  );
}

export function SignInScreen({ navigation, route }: RouteProps<{ shouldReturn: boolean } | undefined>) {
  const [request, setRequest] = useState<CodeRequest | null>(null);

  const [isEditing, setIsEditing] = useState(true);

  function showCodeStep(sentRequest: CodeRequest): void {
    setRequest(sentRequest);
    setIsEditing(false);
  }

  function leaveScreen(): void {
    if (route.params?.shouldReturn) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <Screen title="Sign in">
      {request && !isEditing ? (
        <CodeStep request={request} onSignedIn={leaveScreen} onChangeContact={() => setIsEditing(true)} />
      ) : (
        <ContactStep initialContact={request?.contact ?? ''} onSent={showCodeStep} />
      )}
      <Button
        label="Privacy notice"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ drawing: { borderRadius: RADII.card, overflow: 'hidden' } });
