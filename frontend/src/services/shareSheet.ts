export interface CsvFile {
  fileName: string;
  content: string;
}

/** Each method resolves when the user shares or dismisses the sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareCsvFile(file: CsvFile): Promise<void>;
}
