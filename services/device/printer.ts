import { mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { htmlOf } from '../flight-card/html';
import type { Printer } from './contracts';
import { cachePath, pathOf, removePath, uriOf } from './files';

const folder = (): string => cachePath('flight-cards');

async function printAndShare(html: string, title: string): Promise<boolean> {
  // The page's margins are part of the drawing, since iOS and Android each ignore the other's kind.
  const { uri } = await printToFileAsync({
    html,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
  const path = `${folder()}/${title}.pdf`;
  try {
    // Each day's card has a name of its own, so the earlier ones would pile up.
    await removePath(folder());
    await mkdir(folder());
    await moveFile(pathOf(uri), path);
  } finally {
    await removePath(pathOf(uri));
  }
  await shareAsync(uriOf(path), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: title,
  });
  // A phone does not say whether the share was cancelled.
  return true;
}

export const printer: Printer = {
  prepare: async (page, title) => () => printAndShare(htmlOf(page, title), title),
  removeExports: () => removePath(folder()),
};
