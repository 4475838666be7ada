export interface CardPrinter {
  /** Resolves when the user cancels, too. */
  print(html: string): Promise<void>;
  sharePdf(html: string): Promise<'shared' | 'viaPrintWindow'>;
  removePdfs(): Promise<void>;
}
