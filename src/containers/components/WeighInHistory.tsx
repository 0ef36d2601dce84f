import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/buttons';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { massesOf, type Build } from '@/services/masses/build';
import { correctableLines, type CorrectableLine } from '@/services/masses/corrections';
import type { Format } from '@/services/units';
import { useFormat } from '../hooks';

const RECENT = 5;

/** Each line says what was measured then, wherever a later change of length has put it. */
function wordsOf(
  line: CorrectableLine,
  build: Build,
  format: Format,
): { title: string; gain?: string; detail: string } {
  const date = format.when('date', line.at);
  const at = typeof line.cgPositionMm === 'number' && format.show('length', line.cgPositionMm);
  const isOnlyAGain = line.kind === 'weighed' && line.isRelative && !at;
  const isBetter = line.kind !== 'whole' && !line.isChange && !isOnlyAGain;
  if (line.kind === 'added')
    return { title: `First entered as ${format.show('mass', line.massG)}`, detail: `At ${at}` };
  if (line.kind === 'moved')
    return { title: `${isBetter ? 'Found to be at' : 'Moved to'} ${at}`, detail: date };
  const { massG = line.massG, previousMassG = null } =
    massesOf(build).weighIns.find(({ id }) => id === line.id) ?? {};
  return {
    title: format.show('mass', massG),
    gain: previousMassG === null ? undefined : format.change('mass', massG - previousMassG),
    detail: [date, at && `balanced at ${at}`, isBetter && 'a better measurement'].filter(Boolean).join(' · '),
  };
}

interface Props {
  build: Build;
  /** Left out for the whole rocket. */
  componentId?: string;
  onCorrect: (lineId: string) => void;
}

export function WeighInHistory({ build, componentId, onCorrect }: Props): ReactElement | null {
  const format = useFormat();
  const [shown, setShown] = useState(RECENT);
  const lines = correctableLines(build, componentId);
  if (lines.length === 0) return null;
  return (
    <Section title="History">
      <View testID="weigh-in-history">
        {lines
          .slice(-shown)
          .reverse()
          .map((line) => {
            const { title, gain, detail } = wordsOf(line, build, format);
            const correct = (): void => onCorrect(line.id);
            return (
              <ListRow
                key={line.id}
                title={gain ? `${title} (${gain})` : title}
                detail={detail}
                onPress={correct}
                trailing={
                  <IconButton icon="edit" color="faint" label={`Correct ${title}`} onPress={correct} />
                }
              />
            );
          })}
      </View>
      {lines.length > shown && (
        <Button label="Show earlier weigh-ins" onPress={() => setShown(shown + 4 * RECENT)} />
      )}
      <Text variant="note">Tap a line to correct or delete it.</Text>
    </Section>
  );
}
