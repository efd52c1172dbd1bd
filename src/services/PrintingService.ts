/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 42 };

export interface PrintingService {
  /** Returns `html` as a PDF with the page layout PDF_PAGE. Its images must be data: URIs. */
  renderPdf(html: string): Promise<Uint8Array>;
}
