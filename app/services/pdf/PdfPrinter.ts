export interface PdfPrinter {
  /** Renders `html` on A4 and returns the URI of a temporary PDF file. */
  printToFile(html: string): Promise<string>;
}
