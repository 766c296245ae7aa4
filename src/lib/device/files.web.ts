import { downloadFile, openShareSheet } from './browserExport.web';
import type { DeviceFiles } from './contracts';

const PRINT_FRAME_ID = 'print-frame';

function deleteExports(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

export const deviceFiles: DeviceFiles = {
  deleteExports,
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),

  async showPdf(bytes) {
    window.open(URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' })));
  },

  // The browser's print dialog offers "Save as PDF", and it shapes every script correctly.
  exportPdf(fileName, html) {
    deleteExports();
    const frame = Object.assign(document.createElement('iframe'), {
      id: PRINT_FRAME_ID,
      title: fileName,
      srcdoc: html,
    });
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    return new Promise((resolve) => {
      frame.onload = () => {
        frame.contentWindow?.print();
        resolve();
      };
      document.body.append(frame);
    });
  },

  exportCsv: async (fileName, csv) =>
    downloadFile(new window.File([csv], `${fileName}.csv`, { type: 'text/csv' })),

  async exportImage(fileName, view) {
    const { toBlob } = await import('html-to-image');
    const image = await toBlob(view as unknown as HTMLElement, { pixelRatio: 3, skipFonts: true });
    if (!image) throw new Error(`The canvas of "${fileName}" could not be encoded`);
    const file = new window.File([image], `${fileName}.png`, { type: image.type });
    if (!navigator.canShare?.({ files: [file] })) return downloadFile(file);
    await openShareSheet({ files: [file] });
  },
};
