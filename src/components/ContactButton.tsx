import { formatContact, isEmail } from '@/domain/common/contact';
import { openDialler, openMailDraft } from '@/lib/device/links';
import { useAction } from '@/lib/hooks/useAction';
import { Button, type ButtonProps } from './Button';
import { FieldError } from './TextField';

/** Calls a phone number or writes to an e-mail address. */
export function ContactButton({ contact, ...buttonProps }: { contact: string } & Partial<ButtonProps>) {
  const opening = useAction(() => (isEmail(contact) ? openMailDraft(contact) : openDialler(contact)));
  return (
    <>
      <Button
        label={`${isEmail(contact) ? 'E-mail' : 'Call'} ${formatContact(contact)}`}
        icon={isEmail(contact) ? 'email-outline' : 'phone-outline'}
        variant="outlined"
        isCompact
        {...buttonProps}
        onPress={opening.run}
      />
      {opening.error && <FieldError message={`This device could not open ${contact}. Use another phone.`} />}
    </>
  );
}
