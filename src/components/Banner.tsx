import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Tone, TONES } from '@/constants/colors';
import { CONTENT_COLUMN, RADII, SPACING } from '@/constants/layout';
import { getErrorMessage } from '@/domain/contract';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  success: 'check-circle-outline',
  info: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-outline',
};

interface BannerProps extends PropsWithChildren {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** A tinted message. Its children are its action buttons. */
export function Banner({ tone, icon = DEFAULT_ICONS[tone], title, message, children }: BannerProps) {
  const { text, tint } = TONES[tone];
  return (
    <Row role={tone === 'danger' ? 'alert' : undefined} style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} size={20} color={text} />
      <Column gap="xs" isFlexible>
        {title ? (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="caption" color={title ? COLORS.text : text}>
            {message}
          </AppText>
        ) : null}
        {children ? (
          <Row canWrap style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

/** A banner outside a screen's scrolling content. */
export function ScreenBanner(props: BannerProps) {
  return (
    <Column style={styles.screenBanner}>
      <Banner {...props} />
    </Column>
  );
}

export function ErrorBanner({ error }: { error: unknown }) {
  const message = error ? getErrorMessage(error) : null;
  useAnnouncement(message);
  return message ? <Banner tone="danger" message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', padding: SPACING.md, borderRadius: RADII.input },
  screenBanner: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  actions: { marginTop: SPACING.xs },
});
