import { escapeMarkup } from '../text';
import type { Drawing, Ink, Shape } from './shapes';

function markupOf(shape: Shape, inks: Record<Ink, string>): string {
  if (shape.kind === 'label') {
    return `<text x="${shape.x}" y="${shape.y}" font-size="${shape.size}" fill="${inks[shape.ink]}" font-weight="600" text-anchor="${shape.anchor ?? 'middle'}">${escapeMarkup(shape.text)}</text>`;
  }
  const { d, fill, stroke, width = 1, dash = 'none', opacity = 1 } = shape;
  return `<path d="${d}" fill="${fill ? inks[fill] : 'none'}" stroke="${stroke ? inks[stroke] : 'none'}" stroke-width="${width}" stroke-dasharray="${dash}" stroke-linejoin="round" opacity="${opacity}"/>`;
}

export const toSvg = ({ width, height, shapes }: Drawing, inks: Record<Ink, string>): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">${shapes.map((shape) => markupOf(shape, inks)).join('')}</svg>`;
