import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Build } from '@/services/masses/build';
import { deleteLine } from '@/services/masses/edits';
import { editBuild } from '@/stores/rockets/thunks';
import { useAppDispatch, useFormat } from '../hooks';
import { lineWords, shownLines, type ShownLine } from './history-rows';

const RECENT = 5;

export const DELETE_LINE = {
  message: 'The rocket will be as if this had never been entered.',
  confirmLabel: 'Delete',
};

interface Props {
  build: Build;
  /** Left out for the whole rocket. */
  componentId?: string;
  onCorrect: (lineId: string) => void;
}

export function WeighInHistory({ build, componentId, onCorrect }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const [shown, setShown] = useState(RECENT);
  const lines = shownLines(build, componentId);
  if (lines.length === 0) return null;

  // A removal has no figure to correct.
  const open = ({ id, kind }: ShownLine): void =>
    kind === 'removed'
      ? confirm({ ...DELETE_LINE, title: 'Put the part back?', confirmLabel: 'Put it back' }, () =>
          dispatch(editBuild(build.rocket.id, deleteLine(id))),
        )
      : onCorrect(id);
  return (
    <Section title="History">
      <View testID="weigh-in-history">
        {lines
          .slice(-shown)
          .reverse()
          .map((line) => {
            const { title, gain, detail } = lineWords(line, build, format);
            return (
              <ListRow
                key={line.id}
                title={gain ? `${title} (${gain})` : title}
                detail={detail}
                onPress={() => open(line)}
                trailing={
                  <IconButton
                    icon="edit"
                    color="faint"
                    label={`Correct ${title}`}
                    onPress={() => open(line)}
                  />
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
