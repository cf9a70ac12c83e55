/** Lengths are in points. */
export interface PrintDocument {
  /** Self-contained: it refers to no file and no URL. */
  html: string;
  width: number;
  height: number;
  /** Equal to the margin of the `@page` rule in `html`. */
  margin: number;
}

export interface PdfPrinter {
  /** Creates the PDF `fileName` in the `FileCache` and resolves to its URI. Rejects with a `FileError`. */
  printToFile(document: PrintDocument, fileName: string): Promise<string>;
}
