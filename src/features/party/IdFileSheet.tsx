import { base64 } from '@scure/base';
import { useEffect, useMemo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DataView } from '@/components/DataView';
import { Sheet } from '@/components/Sheet';
import { useIdFile } from '@/core/party';
import { deviceFiles } from '@/lib/device/files';
import { useAction } from '@/lib/hooks/useAction';

function FilePreview({
  bytes,
  mime,
  label,
}: {
  bytes: Uint8Array<ArrayBuffer>;
  mime: string;
  label: string;
}) {
  const opening = useAction(() => deviceFiles.showPdf(bytes));
  const imageUri = useMemo(
    () => (mime === 'image/jpeg' ? `data:${mime};base64,${base64.encode(bytes)}` : null),
    [bytes, mime],
  );
  if (imageUri)
    return (
      <Image
        source={{ uri: imageUri }}
        accessible
        aria-label={label}
        resizeMode="contain"
        style={styles.image}
      />
    );
  return (
    <>
      <ErrorBanner error={opening.error} />
      <Button label="Open PDF" icon="file-pdf-box" onPress={opening.run} />
    </>
  );
}

export function IdFileSheet({
  documentId,
  ownerName,
  onClose,
}: {
  documentId: string;
  ownerName: string;
  onClose: () => void;
}) {
  const file = useIdFile(documentId);
  useEffect(() => deviceFiles.deleteExports, []);
  const title = `ID of ${ownerName}`;
  return (
    <Sheet title={title} onClose={onClose}>
      <DataView source={file}>{(content) => <FilePreview {...content} label={title} />}</DataView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ image: { width: '100%', height: 380 } });
