import { useState } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ProgressLine } from '@/components/ProgressLine';
import { type IdUpload, type LocalFile, pickFile, pickPhoto } from '@/core/party';
import { hasErrorCode } from '@/domain/common/errors';
import { useAction } from '@/lib/hooks/useAction';
import { IdCameraSheet } from './IdCameraSheet';
import { IdFileSheet } from './IdFileSheet';

interface IdUploadRowProps {
  ownerName: string;
  documentId: string | null;
  upload: IdUpload;
}

export function IdUploadRow({ ownerName, documentId, upload }: IdUploadRowProps) {
  const [openSheet, setOpenSheet] = useState<'camera' | 'preview' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function startUpload(file: LocalFile | null): void {
    closeSheet();
    if (file) upload.run(file);
  }

  const picking = useAction(
    (source: 'photos' | 'files') =>
      source === 'photos' ? pickPhoto() : pickFile(['image/*', 'application/pdf']),
    startUpload,
  );

  if (upload.isPending) {
    return (
      <Column gap="sm">
        <ListRow
          icon="cloud-upload-outline"
          tone="info"
          title="Uploading ID"
          description={`${Math.round(upload.progress * 100)}%`}
        />
        <ProgressLine label={`Uploading the ID of ${ownerName}`} fraction={upload.progress} />
      </Column>
    );
  }

  return (
    <Column gap="sm">
      {documentId ? (
        <ListRow
          icon="file-check-outline"
          title="ID uploaded"
          trailing={
            <Button
              label="View"
              accessibleLabel={`View the ID of ${ownerName}`}
              variant="text"
              isCompact
              onPress={() => setOpenSheet('preview')}
            />
          }
        />
      ) : (
        <ListRow
          icon="card-account-details-outline"
          tone="warning"
          title="ID upload needed"
          description="A photo, or a PDF up to 5 MB"
        />
      )}
      <ErrorBanner error={picking.error ?? upload.error} />
      <Row canWrap>
        {hasErrorCode(upload.error, 'unreachable', 'busy', 'internal') && (
          <Button label="Retry upload" icon="refresh" isCompact onPress={upload.run} />
        )}
        <Button
          label={documentId ? 'Retake' : 'Camera'}
          icon="camera-outline"
          variant="outlined"
          isCompact
          onPress={() => setOpenSheet('camera')}
        />
        <Button
          label="Photos"
          icon="image-outline"
          variant="outlined"
          isCompact
          onPress={() => picking.run('photos')}
        />
        <Button
          label={documentId ? 'Replace file' : 'Choose file'}
          icon="file-upload-outline"
          variant="outlined"
          isCompact
          onPress={() => picking.run('files')}
        />
      </Row>
      {openSheet === 'camera' && <IdCameraSheet onCapture={startUpload} onClose={closeSheet} />}
      {openSheet === 'preview' && documentId && (
        <IdFileSheet documentId={documentId} ownerName={ownerName} onClose={closeSheet} />
      )}
    </Column>
  );
}
