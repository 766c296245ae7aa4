import type { DeviceFiles } from './contracts';

const PRINT_FRAME_ID = 'print-frame';

function deletePdfs(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

export const deviceFiles: DeviceFiles = {
  deletePdfs,
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),

  async showPdf(bytes) {
    window.open(URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' })));
  },

  // The browser's print dialog offers "Save as PDF", and it shapes every script correctly.
  exportPdf(fileName, html) {
    deletePdfs();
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
};
