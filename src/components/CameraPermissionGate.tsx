import { useCameraPermissions } from 'expo-camera';
import { type PropsWithChildren, useEffect } from 'react';
import { foregroundEvents } from '@/lib/device/foregroundEvents';
import { Banner } from './Banner';
import { Button } from './Button';
import { PermissionDeniedBanner } from './PermissionDeniedBanner';
import { Skeleton } from './Skeleton';

/** Renders its children once the camera is allowed. `alternative` says what to do without it. */
export function CameraPermissionGate({ alternative, children }: PropsWithChildren<{ alternative: string }>) {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  // The permission may have been changed in the system settings.
  useEffect(() => foregroundEvents.subscribe(refreshPermission), [refreshPermission]);

  if (!permission) return <Skeleton cardCount={1} />;
  if (permission.granted) return children;
  // Android reports `denied` after one refusal, although it would still show the prompt.
  const allowButton = permission.canAskAgain && (
    <Button label="Allow camera" isCompact onPress={requestPermission} />
  );
  if (permission.status === 'denied')
    return (
      <PermissionDeniedBanner title="Camera is off" message={alternative}>
        {allowButton}
      </PermissionDeniedBanner>
    );
  return (
    <Banner tone="info" icon="camera-outline" title="Shola Pass needs the camera" message={alternative}>
      {allowButton}
    </Banner>
  );
}
