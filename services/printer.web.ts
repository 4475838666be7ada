import type { CardPrinter } from './interfaces/CardPrinter';

const FRAME_ID = 'fridge-card-frame';

/** Prints from a hidden frame, since expo-print would print the app. */
export const printer: CardPrinter = {
  async print(html) {
    await printer.removePdfs();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, ariaHidden: 'true', tabIndex: -1 });
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },

  async sharePdf(html) {
    await printer.print(html);
    return 'viaPrintWindow';
  },

  removePdfs: async () => document.getElementById(FRAME_ID)?.remove(),
};
