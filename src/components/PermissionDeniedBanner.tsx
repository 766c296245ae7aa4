import type { PropsWithChildren } from 'react';
import { CAN_OPEN_SETTINGS, openAppSettings } from '@/lib/device/links';
import { Banner } from './Banner';
import { Button } from './Button';

export function PermissionDeniedBanner({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>) {
  const browserHint = CAN_OPEN_SETTINGS ? '' : " You can allow it in your browser's site settings.";
  return (
    <Banner tone="warning" title={title} message={message + browserHint}>
      {children}
      {CAN_OPEN_SETTINGS && (
        <Button label="Open settings" variant="outlined" isCompact onPress={openAppSettings} />
      )}
    </Banner>
  );
}
