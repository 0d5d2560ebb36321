import { printToFileAsync } from 'expo-print';
import { A4_POINTS } from './pageSize';
import type { PdfPrinter } from './PdfPrinter';

/**
 * The `margins` option works only on iOS and CSS page margins only on Android, so the page has none
 * and the HTML pads its own body.
 */
export const devicePdfPrinter: PdfPrinter = {
  async printToFile(html) {
    // Without `textZoom`, Android applies the system font scale and the text can overflow the page.
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
    return uri;
  },
};
