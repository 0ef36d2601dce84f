import type { Format } from '../units';
import type { Offer } from './remedies';

const withArticle = (text: string): string => `${text.startsWith('8') ? 'an' : 'a'} ${text}`;

/** "With a 1.8 m rail, 14 would be recommended", and what must be true before the flier takes it. */
export function offerText(
  { change: { level, largestClass, electronicEjection, railLength }, count, lacksMargin }: Offer,
  format: Format,
): { promise: string; condition: string } {
  const parts: [what: string, condition: string][] = [];
  if (level) parts.push([`Level ${level}`, 'you are certified, or flying to certify']);
  if (largestClass) parts.push([`class ${largestClass}`, 'the rocket is built for it']);
  if (electronicEjection) parts.push(['electronic ejection', 'an altimeter opens the parachute']);
  if (railLength) parts.push([withArticle(`${format.show('rail', railLength)} rail`), 'your pad has one']);
  return {
    promise: `With ${parts.map(([what]) => what).join(' and ')}, ${count} would ${lacksMargin ? 'lack only margin' : 'be recommended'}`,
    condition: `Tap if ${parts.map(([, condition]) => condition).join(', and ')}`,
  };
}
