// Writes assets/font-widths.json: for each weight of the app's font, the characters of each width, in
// thousandths of an em. The flight card is laid out with these, so that no phone has to read a font for it.
import { readFileSync, writeFileSync } from 'node:fs';
import fontkit from '@pdf-lib/fontkit';

// An accent that stands apart from its letter has to be placed by a browser, and a control has no picture.
const NOT_A_LETTER = /[\p{Mark}\p{Control}\p{Format}]/u;

function widthsOf(weight: string): Record<number, string> {
  const font = fontkit.create(
    readFileSync(`node_modules/@expo-google-fonts/ibm-plex-sans/${weight}/IBMPlexSans_${weight}.ttf`),
  );
  const widths: Record<number, string> = {};
  for (const codePoint of font.characterSet) {
    const character = String.fromCodePoint(codePoint);
    const { id, advanceWidth } = font.glyphForCodePoint(codePoint);
    if (id === 0 || NOT_A_LETTER.test(character)) continue;
    const width = (1000 * advanceWidth) / font.unitsPerEm;
    widths[width] = (widths[width] ?? '') + character;
  }
  return widths;
}

const table = { regular: widthsOf('400Regular'), bold: widthsOf('600SemiBold') };
writeFileSync('assets/font-widths.json', `${JSON.stringify(table)}\n`);
