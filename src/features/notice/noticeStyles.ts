import type { IconName } from '@/components/Icon';
import type { StatusStyle } from '@/components/StatusChip';
import { type AppNotification, type Severity, SEVERITY_LABELS } from '@/domain/alert';
import { NOTICE_TYPE_LABELS } from '@/domain/notice';

export const SEVERITY_STYLES: Record<Severity, StatusStyle> = {
  info: { label: SEVERITY_LABELS.info, tone: 'info', icon: 'information-outline' },
  warning: { label: SEVERITY_LABELS.warning, tone: 'warning', icon: 'alert-outline' },
  critical: { label: SEVERITY_LABELS.critical, tone: 'danger', icon: 'alert-octagon' },
};

export const CATEGORY_STYLES: Record<AppNotification['category'], { label: string; icon: IconName }> = {
  notice: { label: NOTICE_TYPE_LABELS.notice, icon: 'bullhorn-outline' },
  wildlife: { label: NOTICE_TYPE_LABELS.wildlife, icon: 'paw' },
  weather: { label: NOTICE_TYPE_LABELS.weather, icon: 'weather-lightning-rainy' },
  closure: { label: NOTICE_TYPE_LABELS.closure, icon: 'boom-gate-outline' },
  safety: { label: NOTICE_TYPE_LABELS.safety, icon: 'shield-alert-outline' },
  booking: { label: 'Your trip', icon: 'ticket-confirmation-outline' },
  reminder: { label: 'Reminder', icon: 'alarm' },
};
