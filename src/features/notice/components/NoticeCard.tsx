import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { TONES } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useNoticeStore } from '@/core/notice';
import { formatAge, formatDateTime } from '@/domain/common/time';
import {
  formatNoticePeriod,
  getNoticePhase,
  listTripNotices,
  NO_END,
  type Notice,
  type NoticeContent,
} from '@/domain/notice';
import { useNow } from '@/lib/hooks/useNow';
import { CATEGORY_STYLES, SEVERITY_STYLES } from '../noticeStyles';

const INACTIVE_STYLE = { tone: 'neutral', icon: 'calendar-clock' } as const;

function describeNoticeKind(notice: NoticeContent, now: number): string {
  const prefix = { active: '', coming: 'Coming · ', ended: 'Ended · ' }[getNoticePhase(notice, now)];
  return `${prefix}${SEVERITY_STYLES[notice.severity].label} · ${CATEGORY_STYLES[notice.type].label}`;
}

function getNoticeCaption(notice: NoticeContent & Partial<Notice>, now: number): string {
  // The title of a notice that closed dates already names them.
  if (notice.closedDates?.length) return notice.body;
  if (notice.sighting && getNoticePhase(notice, now) === 'active')
    return `Seen ${formatAge(notice.sighting.seenAt, now)} · Until ${notice.endsAt === NO_END ? 'further notice' : formatDateTime(notice.endsAt)}`;
  return formatNoticePeriod(notice);
}

export function NoticeSummary({
  notice,
  now,
  hasChevron,
}: {
  notice: NoticeContent;
  now: number;
  hasChevron?: boolean;
}) {
  const { tone, icon } =
    getNoticePhase(notice, now) === 'active' ? SEVERITY_STYLES[notice.severity] : INACTIVE_STYLE;
  const { text, tint } = TONES[tone];
  return (
    <Row gap="md" style={[styles.card, { backgroundColor: tint }]}>
      <Icon name={icon} size={26} color={text} />
      <Column gap="none" isFlexible>
        <AppText variant="chip" color={text}>
          {describeNoticeKind(notice, now)}
        </AppText>
        <AppText variant="strong">{notice.title}</AppText>
        <AppText variant="caption" numberOfLines={2}>
          {getNoticeCaption(notice, now)}
        </AppText>
      </Column>
      {hasChevron && <Icon name="chevron-right" color={text} />}
    </Row>
  );
}

export function NoticeCard({ notice, now, onPress }: { notice: Notice; now: number; onPress: () => void }) {
  return (
    <Touchable label={`${describeNoticeKind(notice, now)}: ${notice.title}`} onPress={onPress}>
      <NoticeSummary notice={notice} now={now} hasChevron />
    </Touchable>
  );
}

/** `onOpen` lets a sheet close before the notice's screen opens beneath it. */
export function NoticeLinks({ notices, onOpen }: { notices: readonly Notice[]; onOpen?: () => void }) {
  const navigation = useNavigation();
  const now = useNow();
  function openNotice(noticeId: string): void {
    onOpen?.();
    navigation.navigate('Notice', { noticeId });
  }

  if (notices.length === 0) return null;
  return (
    <Column gap="sm">
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} now={now} onPress={() => openNotice(notice.id)} />
      ))}
    </Column>
  );
}

export function TripNotices({ startsAt }: { startsAt: number }) {
  const notices = useNoticeStore((state) => state.notices);
  return <NoticeLinks notices={listTripNotices(notices, startsAt, useNow())} />;
}

const styles = StyleSheet.create({ card: { padding: SPACING.md, borderRadius: RADII.card } });
