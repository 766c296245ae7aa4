import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { BulletList } from '@/components/BulletList';
import { Card, Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { TONES } from '@/constants/colors';
import type { Severity } from '@/domain/alert';
import { formatList, splitListItems } from '@/domain/common/text';
import { formatAge, formatDateTime, formatFullDateTime } from '@/domain/common/time';
import {
  describeAnimals,
  formatNoticePeriod,
  getNoticePhase,
  type Notice,
  type Sighting,
} from '@/domain/notice';
import { FIELD_GUIDE } from '@/domain/trail';
import { type MapMarker, RouteMap } from '@/features/map';
import { CATEGORY_STYLES, SEVERITY_STYLES } from '../noticeStyles';

const FIELD_LABELS: Record<Notice['changedFields'][number], string> = {
  type: 'the type',
  severity: 'the severity',
  title: 'the title',
  body: 'the details',
  advice: 'what to do',
  startsAt: 'the start',
  endsAt: 'the end',
  sighting: 'the sighting',
};

export function listSightingMarkers(
  { coordinates, species, seenAt }: Sighting,
  severity: Severity,
  now: number,
): MapMarker[] {
  const label = `${FIELD_GUIDE[species].name}, ${formatAge(seenAt, now)}`;
  return coordinates ? [{ ...coordinates, label, color: TONES[SEVERITY_STYLES[severity].tone].text }] : [];
}

export function NoticeDetails({ notice, now }: { notice: Notice; now: number }) {
  const { sighting, changedFields } = notice;
  const hasEnded = notice.endsAt <= now;
  return (
    <>
      {hasEnded && (
        <Banner
          tone="success"
          message={notice.isAllClear ? 'All clear. This notice no longer applies.' : 'This notice has ended.'}
        />
      )}
      {getNoticePhase(notice, now) === 'coming' && (
        <Banner
          tone="neutral"
          icon="calendar-clock"
          title="Not in force yet"
          message={`This applies from ${formatFullDateTime(notice.startsAt)}.`}
        />
      )}
      <Column gap="sm">
        <Row canWrap>
          <StatusChip {...SEVERITY_STYLES[notice.severity]} />
          <StatusChip {...CATEGORY_STYLES[notice.type]} tone="neutral" />
        </Row>
        <AppText variant="heading" role="heading">
          {notice.title}
        </AppText>
        <AppText variant="caption">{formatNoticePeriod(notice)}</AppText>
      </Column>
      {!hasEnded && changedFields.length > 0 && (
        <Banner
          tone="neutral"
          icon="update"
          message={`Updated ${formatAge(notice.updatedAt, now)}: ${formatList(changedFields.map((field) => FIELD_LABELS[field]))} changed.`}
        />
      )}
      {notice.body ? <AppText selectable>{notice.body}</AppText> : null}
      {notice.advice && !hasEnded ? (
        <Card>
          <AppText variant="subheading" role="heading">
            What to do
          </AppText>
          <BulletList items={splitListItems(notice.advice)} />
        </Card>
      ) : null}
      {sighting && (
        <Card>
          <ListRow
            icon="paw"
            tone="warning"
            title={`${describeAnimals(sighting)} · ${sighting.locationName}`}
            description={`Seen ${formatAge(sighting.seenAt, now)} (${formatDateTime(sighting.seenAt)})`}
          />
          {sighting.coordinates && <RouteMap markers={listSightingMarkers(sighting, notice.severity, now)} />}
          {notice.earlierSightings.map((earlier, index) => (
            <AppText key={index} variant="caption">
              Earlier: {describeAnimals(earlier)}, {earlier.locationName}, {formatDateTime(earlier.seenAt)}
            </AppText>
          ))}
        </Card>
      )}
    </>
  );
}
