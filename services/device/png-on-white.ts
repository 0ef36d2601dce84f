import { fromByteArray, toByteArray } from 'base64-js';
import { decode, encode, toRGBA8 } from 'upng-js';

function decodePng(base64: string): { width: number; height: number; rgba: Uint8Array<ArrayBuffer> } {
  const image = decode(Uint8Array.from(toByteArray(base64)).buffer);
  return { width: image.width, height: image.height, rgba: new Uint8Array(toRGBA8(image)[0]) };
}

export const hasTransparency = (base64Png: string): boolean =>
  decodePng(base64Png).rgba.some((value, index) => index % 4 === 3 && value < 250);

/** Android turns transparency black in a JPEG, which would hide a drawing in black ink. */
export function pngOnWhite(base64Png: string): string {
  const { width, height, rgba } = decodePng(base64Png);
  for (let pixel = 0; pixel < rgba.length; pixel += 4) {
    const alpha = rgba[pixel + 3];
    for (let channel = pixel; channel < pixel + 3; channel++)
      rgba[channel] = 255 - ((255 - rgba[channel]) * alpha) / 255;
    rgba[pixel + 3] = 255;
  }
  return fromByteArray(new Uint8Array(encode([rgba.buffer], width, height, 0)));
}
