import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DeviceFiles } from './contracts';

import { captureRef } from 'react-native-view-shot';

// In points. iOS ignores the document's @page rule, which Android follows.
const IOS_PAGE_MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };
const EXPORT_DIRECTORY_NAME = 'pdfs';

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function deleteExports(): void {
  deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
}

/** Returns a path in the emptied export directory, so that at most one export is ever on disk. */
function createExportPath(fileName: string): File {
  deleteExports();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

export const deviceFiles: DeviceFiles = {
  readBytes: (uri) => new File(uri).bytes(),
  deleteTemporaryFile: (uri) => deleteIfExists(new File(uri)),
  deleteExports,

  // The print preview is the PDF viewer that both platforms have built in.
  async showPdf(bytes) {
    const file = createExportPath('ID.pdf');
    file.write(bytes);
    // iOS rejects when the preview is closed without printing.
    await printAsync({ uri: file.uri }).catch((error: { code?: string }) => {
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },

  async exportPdf(fileName, html) {
    const file = createExportPath(`${fileName}.pdf`);
    await new File((await printToFileAsync({ html, margins: IOS_PAGE_MARGINS })).uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
  },

  async exportCsv(fileName, csv) {
    const file = createExportPath(`${fileName}.csv`);
    file.write(csv);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
      dialogTitle: fileName,
    });
  },

  async exportImage(fileName, view) {
    const file = createExportPath(`${fileName}.png`);
    file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: fileName });
  },
};
