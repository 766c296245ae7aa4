import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { DateField } from '@/components/DateFields';
import { EmptyState } from '@/components/EmptyState';
import { Card, DashedRule, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { COLORS } from '@/constants/colors';
import { callOperation, useOperationQuery } from '@/core/server';
import { formatRupees } from '@/domain/common/money';
import { sumBy } from '@/domain/common/objects';
import { addDays, formatDate, toTrailDate } from '@/domain/common/time';
import { createLedgerCsv, type DayTakings, takingsRangeSchema } from '@/domain/office';
import { deviceFiles } from '@/lib/device/files';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';

const EARLIEST_DATE = '2020-01-05';

function TableRow({ cells, isHeading }: { cells: string[]; isHeading?: boolean }) {
  return (
    <Row gap="xs">
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={isHeading ? 'label' : 'caption'}
          color={COLORS.text}
          isScaleLimited
          style={index === 0 ? styles.dateCell : styles.amountCell}
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

function TakingsTable({ days }: { days: readonly DayTakings[] }) {
  const activeDays = days.filter(({ collected, refunded }) => collected + refunded > 0);
  if (activeDays.length === 0)
    return (
      <EmptyState icon="cash-remove" tone="neutral" title="No money moved" message="Choose other dates." />
    );
  const listAmounts = (collected: number, refunded: number) =>
    [collected, refunded, collected - refunded].map(formatRupees);
  return (
    <Card gap="sm">
      <TableRow isHeading cells={['Day', 'Collected', 'Refunded', 'Net']} />
      {activeDays.map(({ date, collected, refunded }) => (
        <TableRow key={date} cells={[formatDate(date, 'd LLL'), ...listAmounts(collected, refunded)]} />
      ))}
      <DashedRule />
      <TableRow
        isHeading
        cells={[
          'Total',
          ...listAmounts(
            sumBy(days, ({ collected }) => collected),
            sumBy(days, ({ refunded }) => refunded),
          ),
        ]}
      />
    </Card>
  );
}

export function TakingsScreen() {
  const today = toTrailDate(useNow());
  const [range, setRange] = useState({ firstDate: addDays(today, -6), lastDate: today });
  const rangeError = takingsRangeSchema.safeParse(range).error?.issues[0]?.message;
  const takings = useOperationQuery('getTakings', rangeError ? null : range);
  const exporting = useAction(async () => {
    const { rows } = await callOperation('listLedger', range);
    await deviceFiles.exportCsv(`Takings ${range.firstDate} to ${range.lastDate}`, createLedgerCsv(rows));
  });
  const footer = (
    <>
      <ErrorBanner error={exporting.error} />
      <Button
        label="Payments and refunds as CSV"
        icon="tray-arrow-down"
        isDisabled={Boolean(rangeError)}
        isLoading={exporting.isPending}
        onPress={exporting.run}
      />
    </>
  );
  return (
    <Screen title="Takings" footer={footer}>
      <DateField
        label="From"
        minDate={EARLIEST_DATE}
        value={range.firstDate}
        onChange={(firstDate) => setRange({ ...range, firstDate })}
      />
      <DateField
        label="To"
        minDate={range.firstDate}
        value={range.lastDate}
        onChange={(lastDate) => setRange({ ...range, lastDate })}
      />
      {rangeError ? (
        <Banner tone="warning" message={rangeError} />
      ) : (
        <DataView source={takings}>{({ days }) => <TakingsTable days={days} />}</DataView>
      )}
      <AppText variant="caption">
        Each amount is on the day that it was recorded, in IST, before Razorpay&apos;s charges. Refunds
        include those paid another way, and not those that failed or are yet to be sent.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ dateCell: { flex: 3 }, amountCell: { flex: 5, textAlign: 'right' } });
