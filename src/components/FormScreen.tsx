import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { addUnloadWarning } from '@/lib/device/unloadWarning';
import { AppText } from './AppText';
import { Banner, ErrorBanner } from './Banner';
import { Button } from './Button';
import { Screen, type ScreenProps } from './Screen';
import { ConfirmSheet } from './Sheet';

interface FormScreenProps extends ScreenProps {
  submitLabel: string;
  onSubmit: () => void;
  /** Replaces the default of going back after a successful save. */
  onSaved?: () => void;
  isDirty: boolean;
  hasFieldErrors?: boolean;
  /** Disables the submit button, and says why. */
  disabledReason?: string | null;
  status: { isPending: boolean; isSuccess: boolean; error: unknown };
}

/** A screen with a submit button. It asks before discarding edits, and closes after a successful save. */
export function FormScreen({
  submitLabel,
  onSubmit,
  onSaved,
  isDirty,
  hasFieldErrors,
  disabledReason,
  status,
  footer,
  children,
  ...screenProps
}: FormScreenProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasUnsavedEdits = isDirty && !status.isSuccess;
  usePreventRemove(hasUnsavedEdits, ({ data }) => setBlockedAction(data.action));
  useEffect(() => (hasUnsavedEdits ? addUnloadWarning() : undefined), [hasUnsavedEdits]);

  const closeScreen = useEffectEvent(onSaved ?? navigation.goBack);
  useEffect(() => {
    if (status.isSuccess) closeScreen();
  }, [status.isSuccess]);

  const formFooter = (
    <>
      {footer}
      {hasFieldErrors ? (
        <Banner tone="danger" message="Check the fields marked in red." />
      ) : (
        <ErrorBanner error={status.error} />
      )}
      {disabledReason ? (
        <AppText variant="caption" isCentered isScaleLimited>
          {disabledReason}
        </AppText>
      ) : null}
      <Button
        label={submitLabel}
        isDisabled={Boolean(disabledReason)}
        isLoading={status.isPending}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Screen {...screenProps} footer={formFooter}>
      {children}
      {blockedAction && (
        <ConfirmSheet
          title="Discard changes?"
          message="What you entered here has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
