/** All lengths are in PostScript points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfRequest {
  /** Static HTML that sets no `@page` rule: the implementation applies `page`. */
  html: string;
  /** Includes the extension. */
  fileName: string;
  page: PageLayout;
}

export interface PrintService {
  /** Writes the PDF to the cache and resolves to its URI. Has no timeout. */
  createPdf(request: PdfRequest): Promise<string>;
  /** Opens the print sheet. Resolves if the user cancels. */
  printPdf(uri: string): Promise<void>;
}
