import { type PropsWithChildren, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceGroup } from '@/components/Choices';
import { Card, Column, DetailRow, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import type { StatusStyle } from '@/components/StatusChip';
import { Checkbox } from '@/components/Toggles';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatList } from '@/domain/common/text';
import { formatDate } from '@/domain/common/time';
import { isUnlisted, type RosterEntry, type RosterPassenger } from '@/domain/gate';
import { formatIdSummary, formatVehicle } from '@/domain/party';
import { IdFileSheet } from '@/features/party';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import type { Headcount } from '../useHeadcount';

function ViewIdButton({ passenger: { name, idDocumentId } }: { passenger: RosterPassenger }) {
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  if (idDocumentId === null || isOffline) return null;
  return (
    <>
      <Button
        label="View ID"
        accessibleLabel={`View ID of ${name}`}
        variant="text"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <IdFileSheet documentId={idDocumentId} ownerName={name} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function describeRosterPassenger({ age, idType, idLastFour }: RosterPassenger): string {
  return `Age ${age} · ${formatIdSummary(idType, idLastFour)}`;
}

export function RosterPassengerRow({ entry, passenger }: { entry: RosterEntry; passenger: RosterPassenger }) {
  let status: StatusStyle = { label: 'Not entered', tone: 'neutral', icon: 'account-outline' };
  if (!passenger.isCleared) status = { label: 'Not cleared', tone: 'danger', icon: 'account-cancel-outline' };
  if (entry.admittedIds.includes(passenger.id))
    status = { label: 'Back', tone: 'success', icon: 'flag-checkered' };
  if (entry.onTrailIds.includes(passenger.id)) status = { label: 'Out', tone: 'info', icon: 'hiking' };
  return (
    <ListRow
      icon={status.icon}
      tone={status.tone}
      title={
        entry.admittedIds.length === 0 && passenger.isCleared
          ? passenger.name
          : `${passenger.name}: ${status.label}`
      }
      description={describeRosterPassenger(passenger)}
      trailing={<ViewIdButton passenger={passenger} />}
    />
  );
}

export function HeadcountFields({ headcount }: { headcount: Headcount }) {
  const { entry, candidates, ticked, loneMinors, adults } = headcount;
  return (
    <Card gap="xs">
      <DetailRow
        label={formatBookingId(entry.id)}
        value={isUnlisted(entry) ? formatDate(entry.date) : formatVehicle(entry.vehicle)}
      />
      {entry.passengers.map((passenger) =>
        candidates.includes(passenger) ? (
          <Row key={passenger.id}>
            <Column isFlexible>
              <Checkbox
                label={passenger.name}
                description={describeRosterPassenger(passenger)}
                value={ticked.includes(passenger)}
                onChange={(isTicked) => headcount.setTicked(passenger.id, isTicked)}
              />
            </Column>
            <ViewIdButton passenger={passenger} />
          </Row>
        ) : (
          <RosterPassengerRow key={passenger.id} entry={entry} passenger={passenger} />
        ),
      )}
      {loneMinors.length > 0 && adults.length > 0 && (
        <ChoiceGroup
          label={`Who takes charge of ${formatList(loneMinors.map(({ name }) => name))}?`}
          options={adults.map(({ id, name }) => ({ value: id, label: name }))}
          value={headcount.adultInChargeId}
          onChange={headcount.setChosenAdultId}
        />
      )}
    </Card>
  );
}

/** `children` are placed beside the button. */
export function MarkControls({
  headcount: { isMarkable, mode, blocker, summary, marking },
  children,
}: PropsWithChildren<{ headcount: Headcount }>) {
  return (
    <>
      {isMarkable && (
        <AppText variant="label" aria-live="polite" isCentered isScaleLimited>
          {blocker ?? summary}
        </AppText>
      )}
      <Row canWrap gap="md">
        {children}
        {isMarkable && (
          <Button
            label={`Mark ${mode}`}
            isDisabled={blocker !== null}
            isLoading={marking.isPending}
            onPress={marking.run}
          />
        )}
      </Row>
    </>
  );
}
