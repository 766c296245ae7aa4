import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { AppError } from '@/domain/common/errors';
import { MAX_ID_FILE_BYTES } from '@/domain/party';
import { deviceFiles } from '@/lib/device/files';

const MAX_IMAGE_EDGE = 2000;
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

/** Re-encodes an image as a smaller JPEG, which also removes its EXIF data. Returns the new URI. */
async function convertToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_IMAGE_EDGE) {
    const size = image.width >= image.height ? { width: MAX_IMAGE_EDGE } : { height: MAX_IMAGE_EDGE };
    image = await context.resize(size).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 })).uri;
}

/** Returns the bytes to upload. A file that is not a decodable image is left for the server to judge. */
export async function prepareIdFile({
  uri,
  mimeType,
  size = 0,
}: LocalFile): Promise<Uint8Array<ArrayBuffer>> {
  const isImageCandidate = mimeType !== 'application/pdf' && size <= MAX_SOURCE_IMAGE_BYTES;
  const jpegUri = isImageCandidate ? await convertToJpeg(uri).catch(() => null) : null;
  try {
    if (!jpegUri && size > MAX_ID_FILE_BYTES) throw new AppError('file_too_large');
    return await deviceFiles.readBytes(jpegUri ?? uri);
  } finally {
    deviceFiles.deleteTemporaryFile(uri);
    if (jpegUri) deviceFiles.deleteTemporaryFile(jpegUri);
  }
}
