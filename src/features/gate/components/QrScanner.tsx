import { CameraView } from 'expo-camera';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/Button';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { SECOND_MS } from '@/domain/common/time';
import { prepareBarcodeDecoder } from '@/lib/device/barcodeDecoder';

const OUT_OF_VIEW_MS = 3 * SECOND_MS;

interface QrScannerProps {
  /** The previous code. It counts as a new scan only after it has been out of view. */
  ignoredPayload: string | undefined;
  onScan: (payload: string) => void;
  isTorchOn: boolean;
  onTorchChange: (isOn: boolean) => void;
}

export function QrScanner({ ignoredPayload, onScan, isTorchOn, onTorchChange }: QrScannerProps) {
  const [cameraState, setCameraState] = useState<'preparing' | 'ready' | 'failed'>('preparing');

  useEffect(() => {
    prepareBarcodeDecoder().then(
      () => setCameraState('ready'),
      () => setCameraState('failed'),
    );
  }, []);

  // The camera's start-up time does not count as time out of view.
  const lastSeenAt = useRef(Infinity);
  const restartViewTimer = useCallback(() => void (lastSeenAt.current = Date.now()), []);

  function handlePayload(payload: string): void {
    if (payload === ignoredPayload && Date.now() - lastSeenAt.current < OUT_OF_VIEW_MS) restartViewTimer();
    else onScan(payload);
  }

  if (cameraState === 'failed')
    return <Banner tone="danger" message="The camera could not start. Enter the booking ID below." />;
  return (
    <View style={styles.preview}>
      {cameraState === 'ready' && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onCameraReady={restartViewTimer}
          onBarcodeScanned={({ data }) => handlePayload(data)}
          onMountError={() => setCameraState('failed')}
        />
      )}
      <View style={styles.viewfinder} />
      <View style={styles.torch}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => onTorchChange(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 260,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    overflow: 'hidden',
    backgroundColor: COLORS.text,
  },
  viewfinder: {
    width: 210,
    height: 210,
    borderRadius: RADII.sheet,
    borderWidth: 3,
    borderColor: COLORS.onPrimary,
  },
  torch: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
});
