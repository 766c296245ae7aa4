import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DeviceFiles } from './contracts';

const PDF_DIRECTORY_NAME = 'pdfs';

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function deletePdfs(): void {
  deleteIfExists(new Directory(Paths.cache, PDF_DIRECTORY_NAME));
}

/** Returns a path in the emptied PDF directory, so that at most one PDF is ever on disk. */
function createPdfPath(fileName: string): File {
  deletePdfs();
  const directory = new Directory(Paths.cache, PDF_DIRECTORY_NAME);
  directory.create();
  return new File(directory, `${fileName}.pdf`);
}

export const deviceFiles: DeviceFiles = {
  readBytes: (uri) => new File(uri).bytes(),
  deleteTemporaryFile: (uri) => deleteIfExists(new File(uri)),
  deletePdfs,

  // The print preview is the PDF viewer that both platforms have built in.
  async showPdf(bytes) {
    const file = createPdfPath('ID');
    file.write(bytes);
    // iOS rejects when the preview is closed without printing.
    await printAsync({ uri: file.uri }).catch((error: { code?: string }) => {
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },

  async exportPdf(fileName, html) {
    const file = createPdfPath(fileName);
    await new File((await printToFileAsync({ html })).uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
  },
};
