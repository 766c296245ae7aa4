import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PermissionDeniedBanner } from '@/components/PermissionDeniedBanner';
import { useNotificationPermission } from '@/core/alert';

interface NotificationPromptProps {
  message?: string;
  shouldExplainDenial?: boolean;
}

/** Asks for the notification permission where its benefit is evident. */
export function NotificationPrompt({
  message = 'Get trek reminders, closures and wildlife warnings on this phone.',
  shouldExplainDenial,
}: NotificationPromptProps) {
  const permission = useNotificationPermission();
  if (permission === 'denied' && shouldExplainDenial) {
    return (
      <PermissionDeniedBanner
        title="Notifications are off"
        message="Alerts still fills when you open the app."
      />
    );
  }
  if (permission !== 'undetermined') return null;
  return (
    <Banner tone="info" icon="bell-ring-outline" message={message}>
      <Button
        label="Turn on notifications"
        variant="outlined"
        isCompact
        onPress={() => useNotificationPermission.request()}
      />
    </Banner>
  );
}
