import type { PrintService } from '@aprumo/client/services/printing';
import type { ShareService } from '@aprumo/client/services/sharing';
import { setStringAsync } from 'expo-clipboard';
import { download } from '../../../web/adapters/download';
import { recordings } from './recordings';

export const browserSharing: ShareService = {
  async shareText(message) {
    recordings.sharedTexts.push(message);
    await setStringAsync(message);
    alert(
      `No celular, isto abre o compartilhamento. Texto copiado:\n\n${message}`,
    );
  },

  async shareFile(file) {
    download(file);
  },
};

/** The browser's print dialog also saves PDFs. */
async function printFromFrame(html: string): Promise<void> {
  recordings.printed.push(html);
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position:fixed;width:0;height:0;visibility:hidden';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

export const browserPrinting: PrintService = {
  print: printFromFrame,
  sharePdf: printFromFrame,
};
