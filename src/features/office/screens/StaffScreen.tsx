import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { toOptions } from '@/components/Choices';
import { DataView } from '@/components/DataView';
import { FormChoiceGroup, FormTextField } from '@/components/FormFields';
import { Card, Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { CONTACT_INPUT_PROPS } from '@/components/TextField';
import { COLORS } from '@/constants/colors';
import { useLiveQuery, useOperation } from '@/core/server';
import { getUserContact, ROLE_LABELS, selectStaff, type User } from '@/domain/account';
import { formatContact } from '@/domain/common/contact';
import { OPERATIONS, type ParsedInput } from '@/domain/contract';

const STAFF_ROLE_OPTIONS = toOptions(ROLE_LABELS).filter(({ value }) => value !== 'trekker');

function StaffRow({ user }: { user: User }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useOperation('setRole');
  const contact = formatContact(getUserContact(user));
  return (
    <>
      <ListRow
        icon={user.role === 'admin' ? 'account-key-outline' : 'qrcode-scan'}
        title={contact}
        description={ROLE_LABELS[user.role]}
        trailing={
          <IconButton
            icon="account-minus-outline"
            color={COLORS.danger}
            label={`Remove ${contact}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title="Take this role away?"
          message={`${contact} loses staff access at once, and keeps an ordinary account.`}
          confirmLabel="Take role away"
          cancelLabel="Keep role"
          status={removal}
          onConfirm={() => removal.run({ contact, role: 'trekker' })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function describeRoleChange({ contact, role }: ParsedInput<'setRole'>) {
  return role === 'admin'
    ? {
        title: 'Make an administrator?',
        message: `Check the contact. Whoever has ${formatContact(contact)} can then run the trail, and read IDs and health answers.`,
        confirmLabel: 'Make administrator',
      }
    : {
        title: 'Demote an administrator?',
        message: `${formatContact(contact)} is an administrator now, and loses that access at once.`,
        confirmLabel: 'Make gate checker',
      };
}

export function StaffScreen() {
  const staff = useLiveQuery(selectStaff());
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(OPERATIONS.setRole.input),
    defaultValues: { contact: '', role: 'gate' as const },
  });
  const granting = useOperation('setRole', () => reset());
  const [unconfirmed, setUnconfirmed] = useState<ParsedInput<'setRole'> | null>(null);
  const submitForm = handleSubmit((input) => {
    granting.reset();
    const isAdministrator = staff.data?.some(
      (user) => user.role === 'admin' && getUserContact(user) === input.contact,
    );
    if (input.role === 'admin' || isAdministrator) setUnconfirmed(input);
    else granting.run(input);
  }, granting.reset);

  function confirmRole(input: ParsedInput<'setRole'>): void {
    setUnconfirmed(null);
    granting.run(input);
  }

  return (
    <Screen title="Staff">
      <DataView source={staff}>
        {(users) => (
          <Card>
            {users.map((user) => (
              <StaffRow key={user.id} user={user} />
            ))}
          </Card>
        )}
      </DataView>
      <Section title="Give a role">
        <FormTextField
          control={control}
          name="contact"
          label="Mobile number or e-mail"
          {...CONTACT_INPUT_PROPS}
          autoComplete="off"
        />
        <FormChoiceGroup control={control} name="role" label="Role" options={STAFF_ROLE_OPTIONS} />
        <ErrorBanner error={granting.error} />
        {granting.isSuccess && !formState.isDirty && (
          <Banner tone="success" message="Done. The role starts the next time they sign in." />
        )}
        <Button
          label="Give role"
          isDisabled={!staff.data}
          isLoading={granting.isPending}
          onPress={submitForm}
        />
      </Section>
      {unconfirmed && (
        <ConfirmSheet
          {...describeRoleChange(unconfirmed)}
          cancelLabel="Go back"
          onConfirm={() => confirmRole(unconfirmed)}
          onClose={() => setUnconfirmed(null)}
        />
      )}
    </Screen>
  );
}
