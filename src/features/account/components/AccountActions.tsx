import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ConfirmSheet } from '@/components/Sheet';
import { useRole } from '@/core/account';
import { useDraftStore } from '@/core/booking';
import { deleteAccount, describeOutboxItem, signOut } from '@/core/flows';
import { useQueuedMarks } from '@/core/gate';
import { PAYMENT_OUTBOX } from '@/core/payment';
import { hasUnsentSos, SOS_OUTBOX, useSosStore } from '@/core/sos';
import { formatCount } from '@/domain/common/text';
import { useAction } from '@/lib/hooks/useAction';
import { useOutboxStore, usePendingPayloads } from '@/lib/outbox/outboxStore';
import { ACCOUNT_DELETION_EFFECTS } from '../accountDeletion';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const action = useAction(signOut);
  const removedData = useRole() === 'gate' ? 'The roster is' : 'Your tickets are';
  const unsentMarkCount = useQueuedMarks().length;
  const isSosUnsent = useSosStore(hasUnsentSos);
  const hasDraft = useDraftStore((state) => state.hold !== null);
  const isCheckingPayment = usePendingPayloads(PAYMENT_OUTBOX).length > 0;
  const unsentChangeCount = useOutboxStore(
    ({ items }) =>
      items.filter(
        (item) => item.accountId !== null && item.kind !== SOS_OUTBOX.name && describeOutboxItem(item),
      ).length,
  );
  return (
    <ConfirmSheet
      title="Sign out?"
      message={`${removedData} removed from this phone until you sign in again, which needs a connection.`}
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      status={action}
      onConfirm={action.run}
      onClose={onClose}
    >
      {unsentMarkCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(unsentMarkCount, 'gate mark')} will be sent when the next checker signs in here.`}
        />
      )}
      {isCheckingPayment && (
        <Banner
          tone="warning"
          message="A payment is still being checked. Do not pay again: its result will be in Trips when you sign in."
        />
      )}
      {hasDraft && (
        <Banner
          tone="warning"
          message="What you entered for your unfinished booking is removed from this phone."
        />
      )}
      {unsentChangeCount > 0 && (
        <Banner tone="warning" message={`${formatCount(unsentChangeCount, 'unsent change')} will be lost.`} />
      )}
      {isSosUnsent && (
        <Banner tone="danger" message="Your SOS has not been sent. Signing out stops the retries." />
      )}
    </ConfirmSheet>
  );
}

function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const action = useAction(deleteAccount);
  return (
    <ConfirmSheet
      title="Delete your account?"
      message={ACCOUNT_DELETION_EFFECTS.join('\n\n')}
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      status={action}
      onConfirm={action.run}
      onClose={onClose}
    />
  );
}

export function AccountActions() {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Card>
      <ListRow
        icon="shield-lock-outline"
        title="Privacy notice"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow icon="logout" title="Sign out" onPress={() => setOpenSheet('signOut')} />
      <ListRow
        icon="account-remove-outline"
        tone="danger"
        title="Delete account"
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Card>
  );
}
