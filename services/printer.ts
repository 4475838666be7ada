import { Directory, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { CardPrinter } from './interfaces/CardPrinter';

export const printer: CardPrinter = {
  async print(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // This is how iOS reports Cancel.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async sharePdf(html) {
    // The receiving app may read the file after the sheet closes, so it stays until the next share.
    await printer.removePdfs();
    const { uri } = await printToFileAsync({ html });
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: 'Fridge card' });
    return 'shared';
  },

  async removePdfs() {
    const folder = new Directory(Paths.cache, 'Print');
    if (folder.exists) folder.delete();
  },
};
