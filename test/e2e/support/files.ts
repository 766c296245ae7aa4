import { readFileSync } from 'node:fs';
import type { Phone } from '../../support/Phone';

/** Returns a 4000 × 3000 JPEG of noise, which is larger than 12 MB. */
export async function createLargePhoto(phone: Phone) {
  const dataUrl = await phone.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const image = new ImageData(canvas.width, canvas.height);
    for (let index = 0; index < image.data.length; index++)
      image.data[index] = index % 4 === 3 ? 255 : Math.random() * 256;
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.95);
  });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** Returns the document that the app passed to the browser's print dialog. */
export function findPrintedDocument(phone: Phone) {
  return phone.page.frameLocator('#print-frame').locator('body');
}

export async function downloadFrom(phone, buttonName) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tapButton(buttonName)]);
  return readFileSync(await download.path());
}
