export interface HtmlDocument {
  /** The PDF's file name, with its extension. */
  fileName: string;
  html: string;
}

/** Each method resolves when the user completes or dismisses the system dialog. */
export interface DocumentPrinter {
  printDocument(document: HtmlDocument): Promise<void>;
  sharePdf(document: HtmlDocument): Promise<void>;
}
