import { base64 } from '@scure/base';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { DeviceFiles } from './contracts';

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

export const deviceFiles: DeviceFiles = {
  readBytes: (uri) => new File(uri).bytes(),
  deleteTemporaryFile: (uri) => deleteIfExists(new File(uri)),

  // The print preview displays a data URI on both platforms, so an ID file is never written to disk.
  async showPdf(bytes) {
    // iOS rejects when the preview is closed without printing.
    await printAsync({ uri: `data:application/pdf;base64,${base64.encode(bytes)}` }).catch(
      (error: { code?: string }) => {
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
      },
    );
  },

  async exportPdf(fileName, html) {
    const namedFile = new File(Paths.cache, `${fileName}.pdf`);
    deleteIfExists(namedFile);
    await new File((await printToFileAsync({ html })).uri).move(namedFile);
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: fileName,
    });
  },
};
