import { fileTypeFromBuffer } from 'file-type';
import { decode as decodeJpeg, encode as encodeJpeg } from 'jpeg-js';
import { PNG } from 'pngjs';
import { AppError } from '@/domain/common/errors';
import { MAX_ID_FILE_BYTES } from '@/domain/party';

// The formats are identified by their first bytes. Passing no more keeps other formats unparsed.
const SIGNATURE_BYTES = 16;
const PNG_SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1');
// The app shrinks an image to 4 megapixels at most.
const MAX_MEGAPIXELS = 5;

function encodeOnWhite({ width, height, data }: PNG): Buffer {
  const pixels = data.map((value, index) => 255 - ((255 - value) * (data[index | 3] ?? 255)) / 255);
  return encodeJpeg({ width, height, data: pixels }, 80).data;
}

/** Returns a JPEG that decodes. A PNG is put on white, because JPEG has no transparency. */
function toValidJpeg(bytes: Buffer, isPng: boolean): Buffer {
  try {
    if (isPng && bytes.readUInt32BE(16) * bytes.readUInt32BE(20) <= MAX_MEGAPIXELS * 1e6)
      return encodeOnWhite(PNG.sync.read(bytes));
    decodeJpeg(bytes, { maxResolutionInMP: MAX_MEGAPIXELS, tolerantDecoding: false, formatAsRGBA: false });
    return bytes;
  } catch {
    throw new AppError('file_damaged');
  }
}

async function assertPdfOpens(bytes: Buffer): Promise<void> {
  // Only this endpoint needs the large PDF reader.
  const { getResolvedPDFJS } = await import('unpdf');
  const loadingTask = (await getResolvedPDFJS()).getDocument({
    data: new Uint8Array(bytes),
    verbosity: 0,
    isEvalSupported: false,
  });
  try {
    await (await loadingTask.promise).getPage(1);
  } catch (error) {
    throw new AppError(
      (error as Error).name === 'PasswordException' ? 'file_needs_password' : 'file_damaged',
    );
  } finally {
    await loadingTask.destroy();
  }
}

/** Returns the JPEG or PDF to store. Throws with the cause if staff could not open the file. */
export async function validateIdFile(bytes: Buffer): Promise<{ bytes: Buffer; mime: string }> {
  if (bytes.length > MAX_ID_FILE_BYTES) throw new AppError('file_too_large');
  const signature = bytes.subarray(0, SIGNATURE_BYTES);
  const isPng = signature.equals(PNG_SIGNATURE);
  const mime = isPng ? 'image/jpeg' : (await fileTypeFromBuffer(signature).catch(() => undefined))?.mime;
  if (mime === 'image/jpeg') return { bytes: toValidJpeg(bytes, isPng), mime };
  if (mime !== 'application/pdf') throw new AppError('file_type_unsupported');
  await assertPdfOpens(bytes);
  return { bytes, mime };
}
