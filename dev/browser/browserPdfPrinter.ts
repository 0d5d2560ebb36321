import { toCanvas } from 'html-to-image';
import { A4_PIXELS, A4_POINTS } from '../../app/services/pdf/pageSize';
import type { PdfPrinter } from '../../app/services/pdf/PdfPrinter';

/** Resolves to an off-screen frame that has loaded `html`. */
function loadFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, ...A4_PIXELS });
  frame.setAttribute('sandbox', 'allow-same-origin');
  Object.assign(frame.style, { position: 'fixed', left: '100%', border: '0' });
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

async function rasterizePage(html: string): Promise<HTMLCanvasElement> {
  const frame = await loadFrame(html);
  try {
    const body = frame.contentDocument?.body;
    if (!body) throw new Error('The frame that renders html has no accessible body.');
    return await toCanvas(body, { ...A4_PIXELS, pixelRatio: 3, skipFonts: true });
  } finally {
    frame.remove();
  }
}

/** Produces a one-page A4 PDF that holds the page as an image. */
export const browserPdfPrinter: PdfPrinter = {
  async printToFile(html) {
    const [{ jsPDF }, canvas] = await Promise.all([import('jspdf'), rasterizePage(html)]);
    const pdf = new jsPDF({ unit: 'pt', format: 'a4' });
    pdf.addImage(canvas, 'JPEG', 0, 0, A4_POINTS.width, A4_POINTS.height);
    return URL.createObjectURL(pdf.output('blob'));
  },
};
