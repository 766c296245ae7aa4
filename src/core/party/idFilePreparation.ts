import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppError } from '@/domain/common/errors';
import { MAX_ID_FILE_BYTES } from '@/domain/party';
import { deviceFiles } from '@/lib/device/files';

const MAX_IMAGE_EDGE = 2000;
// Keeps a photograph in PNG format under the upload limit.
const MAX_PNG_EDGE = 1400;
const JPEG_MARKERS = { start: 0xd8, scan: 0xda, end: 0xd9 };
const MAX_SOURCE_IMAGE_BYTES = 60 * 1024 * 1024;

export interface LocalFile {
  uri: string;
  mimeType?: string;
  size?: number;
}

export async function pickFile(mimeTypes: string[]): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true, base64: false });
  return assets?.[0] ?? null;
}

/** Opens the system's photo picker, which needs no permission. An iPhone's file picker does not show Photos. */
export async function pickPhoto(): Promise<LocalFile | null> {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  return asset ? { uri: asset.uri, mimeType: asset.mimeType, size: asset.fileSize } : null;
}

/**
 * Re-encodes an image at a smaller size, which also removes its EXIF data. Returns the new URI. An image
 * that may be transparent stays a PNG, because Android's JPEG encoder would make its background black.
 */
async function shrinkImage(uri: string, mayBeTransparent: boolean): Promise<string> {
  const maxEdge = mayBeTransparent ? MAX_PNG_EDGE : MAX_IMAGE_EDGE;
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxEdge) {
    image = await context
      .resize(image.width >= image.height ? { width: maxEdge } : { height: maxEdge })
      .renderAsync();
  }
  return (
    await image.saveAsync({ format: mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG, compress: 0.75 })
  ).uri;
}

/** Image decoders fill in the missing part of a truncated JPEG, so its end marker is checked first. */
function isTruncatedJpeg(bytes: Uint8Array): boolean {
  if (bytes[0] !== 0xff || bytes[1] !== JPEG_MARKERS.start) return false;
  // Skips the header segments, whose thumbnail has an end marker of its own.
  let index = 2;
  while (bytes[index] === 0xff && bytes[index + 1] !== JPEG_MARKERS.scan)
    index += 2 + 256 * (bytes[index + 2] ?? 0) + (bytes[index + 3] ?? 0);
  do index = bytes.indexOf(0xff, index + 1);
  while (index !== -1 && bytes[index + 1] !== JPEG_MARKERS.end);
  return index === -1;
}

/** Returns the bytes to upload. A file that is not a decodable image is left for the server to judge. */
export async function prepareIdFile({
  uri,
  mimeType,
  size = 0,
}: LocalFile): Promise<Uint8Array<ArrayBuffer>> {
  const isImageCandidate = mimeType !== 'application/pdf' && size <= MAX_SOURCE_IMAGE_BYTES;
  const imageUri = isImageCandidate
    ? await shrinkImage(uri, /png|webp|gif/.test(mimeType ?? '')).catch(() => null)
    : null;
  try {
    if (isImageCandidate && isTruncatedJpeg(await deviceFiles.readBytes(uri)))
      throw new AppError('file_damaged');
    if (!imageUri && size > MAX_ID_FILE_BYTES) throw new AppError('file_too_large');
    return await deviceFiles.readBytes(imageUri ?? uri);
  } finally {
    deviceFiles.deleteTemporaryFile(uri);
    if (imageUri) deviceFiles.deleteTemporaryFile(imageUri);
  }
}
