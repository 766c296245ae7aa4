import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { BulletList } from '@/components/BulletList';
import { Card, Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { COLORS } from '@/constants/colors';
import { formatList, splitListItems } from '@/domain/common/text';
import { formatAge, formatDateTime } from '@/domain/common/time';
import { formatNoticePeriod, type Notice, type Sighting } from '@/domain/notice';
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

export function listSightingMarkers({ coordinates }: Sighting): MapMarker[] {
  return coordinates ? [{ ...coordinates, name: 'Sighting', color: COLORS.danger }] : [];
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
            title={`${FIELD_GUIDE[sighting.species].name} · ${sighting.locationName}`}
            description={`Seen ${formatAge(sighting.seenAt, now)} (${formatDateTime(sighting.seenAt)})`}
          />
          {sighting.coordinates && <RouteMap markers={listSightingMarkers(sighting)} />}
        </Card>
      )}
    </>
  );
}
