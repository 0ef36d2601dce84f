import type { ReactElement } from 'react';
import { Facts, type Fact } from '@/components/figures';
import { Section } from '@/components/layout';
import { Text } from '@/components/Text';
import { useFormat, useLateResults } from '../hooks';

export function Breakdown({ rocketId }: { rocketId: string }): ReactElement {
  const format = useFormat();
  const { parts, cpMm, textbookCpMm, corrections } = useLateResults(rocketId).loadout.pressure;
  const at = (mm: number): string => format.show('length', mm);
  const facts = parts.map((part): Fact => [
    part.name,
    `CNα ${format.fixed(part.cnAlpha, 2)} at ${at(part.cpMm)}`,
  ]);
  const isCorrected = corrections.length > 0;
  return (
    <Section title="Center of pressure by part">
      <Facts facts={isCorrected ? [...facts, ['Textbook CP', at(textbookCpMm)]] : facts} />
      {isCorrected && (
        <Text variant="note">
          {`The CP lies ${at(Math.abs(cpMm - textbookCpMm))} ${cpMm < textbookCpMm ? 'ahead of' : 'behind'} the textbook’s, because ${corrections.join(', and ')}.`}
        </Text>
      )}
    </Section>
  );
}
