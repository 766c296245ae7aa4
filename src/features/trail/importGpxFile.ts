import { pickFile } from '@/core/party';
import { AppError } from '@/domain/common/errors';
import { type GpxContent, MAX_GPX_BYTES, parseGpx } from '@/domain/trail';
import { deviceFiles } from '@/lib/device/files';

/** Returns null if the user closes the picker. */
export async function importGpxFile(): Promise<GpxContent | null> {
  // Phones have no registered type for GPX, so a narrower filter would hide the file.
  const file = await pickFile(['*/*']);
  if (!file) return null;
  if ((file.size ?? 0) > MAX_GPX_BYTES) throw new AppError('gpx_too_large');
  return parseGpx(await deviceFiles.readBytes(file.uri));
}
