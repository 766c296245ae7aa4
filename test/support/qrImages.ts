import decodeQr from 'jsqr';
import { PNG } from 'pngjs';

const FRAME_SIZE = 480;

export function decodeQrImage(pngBytes: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return decodeQr(new Uint8ClampedArray(data), width, height)?.data;
}

/** Returns a one-frame Y4M video, for Chromium's fake camera, with the image centred on white. */
export function createCameraVideo(pngBytes: Buffer): Buffer {
  const { data, width, height } = PNG.sync.read(pngBytes);
  const luma = Buffer.alloc(FRAME_SIZE ** 2, 255);
  const offset = Math.floor((FRAME_SIZE - height) / 2) * FRAME_SIZE + Math.floor((FRAME_SIZE - width) / 2);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) luma[offset + y * FRAME_SIZE + x] = data[(y * width + x) * 4];
  }
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(FRAME_SIZE ** 2 / 2, 128)]);
}
