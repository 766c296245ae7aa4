import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useRequest } from '@/core/server';
import { useAction } from '@/lib/hooks/useAction';
import { type LocalFile, prepareIdFile } from './idFilePreparation';
import { downloadIdFile, uploadIdFile } from './idFiles';

export function useIdFile(documentId: string) {
  return useRequest(documentId, () => downloadIdFile(documentId));
}

/** `run(file)` uploads a new file. `run()` retries the last one under the same document ID. */
export function useIdUpload(passengerId: string, onUploaded: (documentId: string) => void) {
  const [progress, setProgress] = useState(0);
  const preparedFile = useRef<{ documentId: string; bytes: Uint8Array<ArrayBuffer> }>(null);

  const upload = useAction(async (file?: LocalFile) => {
    setProgress(0);
    if (file) preparedFile.current = { documentId: randomUUID(), bytes: await prepareIdFile(file) };
    if (!preparedFile.current) return;
    const { documentId, bytes } = preparedFile.current;
    await uploadIdFile(documentId, passengerId, { bytes, onProgress: setProgress });
    // Called here, so that an upload that outlasts its screen still reaches the draft.
    onUploaded(documentId);
  });
  return { ...upload, progress };
}

export type IdUpload = ReturnType<typeof useIdUpload>;
