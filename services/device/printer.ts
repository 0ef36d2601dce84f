import { mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printer } from './contracts';
import { cachePath, pathOf, removePath, uriOf } from './files';

const folder = (): string => cachePath('flight-cards');

export const printer: Printer = {
  async exportPdf(html, fileName) {
    // The page's margins are CSS padding, since iOS and Android each ignore the other's kind.
    const { uri } = await printToFileAsync({
      html,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
    const path = `${folder()}/${fileName}.pdf`;
    try {
      await mkdir(folder());
      await removePath(path);
      await moveFile(pathOf(uri), path);
    } finally {
      await removePath(pathOf(uri));
    }
    await shareAsync(uriOf(path), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: fileName,
    });
  },
  putAway: () => undefined,
  removeExports: () => removePath(folder()),
};
