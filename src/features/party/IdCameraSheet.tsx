import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CameraPermissionGate } from '@/components/CameraPermissionGate';
import { Sheet } from '@/components/Sheet';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import type { LocalFile } from '@/core/party';
import { useAction } from '@/lib/hooks/useAction';

export function IdCameraSheet({
  onCapture,
  onClose,
}: {
  onCapture: (file: LocalFile) => void;
  onClose: () => void;
}) {
  const camera = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const capture = useAction(
    async () => camera.current?.takePictureAsync({ quality: 0.9 }),
    (photo) => photo && onCapture({ uri: photo.uri }),
  );

  return (
    <Sheet title="Photograph the ID" onClose={onClose}>
      <CameraPermissionGate alternative="You can also close this and choose a file.">
        <AppText variant="caption">Lay it flat in good light, with the name and photo in view.</AppText>
        <View style={styles.preview}>
          <CameraView
            ref={camera}
            facing="back"
            style={styles.camera}
            onCameraReady={() => setCameraState('ready')}
            onMountError={() => setCameraState('failed')}
          />
        </View>
        {cameraState === 'failed' && (
          <Banner tone="danger" message="The camera could not start. Close this and choose a file." />
        )}
        <ErrorBanner error={capture.error} />
        <Button
          label="Take photo"
          icon="camera"
          isDisabled={cameraState !== 'ready'}
          isLoading={capture.isPending}
          onPress={capture.run}
        />
      </CameraPermissionGate>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 300, borderRadius: RADII.card, overflow: 'hidden', backgroundColor: COLORS.text },
  camera: { flex: 1 },
});
