import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { PALETTE } from '@/constants/palette';
import { useNoticeStore } from '@/core/notice';
import type { CheckResult } from '@/domain/gate';
import { appliesToday, sortNotices } from '@/domain/notice';
import { NoticeLinks } from '@/features/notice';
import { useNow } from '@/lib/hooks/useNow';
import { describeVerdict, getVerdictTone } from '../verdictText';

const PANEL_STYLES = {
  success: {
    icon: 'check-circle',
    backgroundColor: COLORS.primary,
    color: COLORS.onPrimary,
    haptic: NotificationFeedbackType.Success,
  },
  warning: {
    icon: 'alert',
    backgroundColor: PALETTE.amber300,
    color: COLORS.text,
    haptic: NotificationFeedbackType.Warning,
  },
  danger: {
    icon: 'close-octagon',
    backgroundColor: COLORS.danger,
    color: COLORS.onPrimary,
    haptic: NotificationFeedbackType.Error,
  },
} as const;

export function TodaysWarnings({ onOpen }: { onOpen?: () => void }) {
  const now = useNow();
  const notices = useNoticeStore((state) => state.notices);
  return (
    <NoticeLinks
      onOpen={onOpen}
      notices={sortNotices(
        notices.filter(
          (notice) => (notice.severity !== 'info' || notice.type === 'closure') && appliesToday(notice, now),
        ),
      )}
    />
  );
}

/** Vibrates and speaks when it appears, and again whenever its verdict changes. */
export function VerdictPanel({ result }: { result: CheckResult }) {
  const { icon, backgroundColor, color, haptic } = PANEL_STYLES[getVerdictTone(result.verdict)];
  const [title, detail] = describeVerdict(result, useNow());
  const announceVerdict = useEffectEvent(() => {
    void notificationAsync(haptic);
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
  });
  useEffect(() => {
    announceVerdict();
  }, [title]);

  return (
    <Row role="alert" gap="md" style={[styles.panel, { backgroundColor }]}>
      <Icon name={icon} size={48} color={color} />
      <Column gap="none" isFlexible>
        <AppText variant="title" color={color} isScaleLimited>
          {title}
        </AppText>
        <AppText variant="strong" color={color}>
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACING.lg, borderRadius: RADII.sheet } });
