import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { PrintService } from '../services/printing';
import { errorCode } from './error-code';
import { shareAsFile } from './sharing';

/** In points. The library's default is US Letter with no margins. */
const A4 = {
  width: 595,
  height: 842,
  // iOS only: Android reads the margins from the HTML's `@page` rule.
  margins: { top: 45, bottom: 45, left: 40, right: 40 },
};

export const printing: PrintService = {
  async print(html) {
    try {
      await printAsync({ html, ...A4 });
    } catch (error) {
      // This is how iOS says that the dialog was closed.
      if (errorCode(error) !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4 });
    await shareAsFile(fileName, 'application/pdf', await new File(uri).bytes());
  },
};
