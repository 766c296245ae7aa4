import { getEnvironment } from '@/core/server';
import { AppError } from '@/domain/common/errors';
import { getIdFileUrl } from '@/domain/party';
import { getIdToken } from '@/lib/firebase/auth';
import { parseErrorBody } from '@/lib/firebase/callables';

// An idle timeout: a slow transfer may take minutes as long as it makes progress.
const IDLE_TIMEOUT_MS = 30_000;

export interface IdFileContent {
  bytes: Uint8Array<ArrayBuffer>;
  mime: string;
}

interface Upload {
  bytes: Uint8Array<ArrayBuffer>;
  onProgress: (fraction: number) => void;
}

function parseFailure(bytes: Uint8Array): Error {
  try {
    return parseErrorBody(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    return new AppError('unreachable');
  }
}

// XMLHttpRequest reports upload progress on both phones and the web. fetch does on neither.
async function transferFile(path: string, upload?: Upload): Promise<IdFileContent> {
  const { token } = await getIdToken();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    const restartIdleTimer = () => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => request.abort(), IDLE_TIMEOUT_MS);
    };

    request.open(upload ? 'PUT' : 'GET', getEnvironment().firebase.functionsUrl + path);
    request.responseType = 'arraybuffer';
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    if (upload) request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.onprogress = restartIdleTimer;
    request.upload.onprogress = ({ loaded, total }) => {
      restartIdleTimer();
      upload?.onProgress(total > 0 ? loaded / total : 0);
    };
    request.onloadend = () => {
      clearTimeout(idleTimer);
      const bytes = new Uint8Array((request.response as ArrayBuffer | null) ?? new ArrayBuffer(0));
      if (request.status === 200) resolve({ bytes, mime: request.getResponseHeader('Content-Type') ?? '' });
      else reject(parseFailure(bytes));
    };
    restartIdleTimer();
    request.send(upload?.bytes);
  });
}

export async function uploadIdFile(documentId: string, passengerId: string, upload: Upload): Promise<void> {
  await transferFile(`${getIdFileUrl(documentId)}?passengerId=${passengerId}`, upload);
}

export function downloadIdFile(documentId: string): Promise<IdFileContent> {
  return transferFile(getIdFileUrl(documentId));
}
