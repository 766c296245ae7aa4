import { AppText } from '@/components/AppText';
import { DashedRule, DetailRow, Row } from '@/components/Layout';
import { describeFareLine, type Fare } from '@/domain/booking';
import { formatRupees } from '@/domain/common/money';

export function FareSummary({ fare, totalLabel }: { fare: Fare; totalLabel: string }) {
  return (
    <>
      {fare.fareLines.map((line) => (
        <DetailRow
          key={describeFareLine(line)}
          label={describeFareLine(line)}
          value={formatRupees(line.amount)}
        />
      ))}
      <DashedRule />
      <Row isSpread canWrap>
        <AppText variant="strong">{totalLabel}</AppText>
        <AppText variant="heading">{formatRupees(fare.amount)}</AppText>
      </Row>
    </>
  );
}
