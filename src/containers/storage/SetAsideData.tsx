import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { Columns, Sheet } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { bringBack, deleteSetAside, inspectSetAside, type Inspection } from '@/stores/persistence/bring-back';
import { listSetAside, type SetAside } from '@/stores/persistence/set-aside';
import { useAppDispatch, useFormat } from '../hooks';
import { describeLosses } from './describe-losses';

const PROBLEMS = {
  failed: 'The storage did not answer.',
  damaged: 'It is damaged, and none of it can be read.',
  newer: 'It is from a newer version. Update the app to bring it back.',
};

const OUTCOMES = {
  back: { tone: 'info', text: 'It is back in your records.' },
  failed: { tone: 'warning', text: PROBLEMS.failed },
  onlyCopy: {
    tone: 'warning',
    text: 'Not deleted: your records could not be saved, and this is their only stored copy. Delete photos or free space on the device, then try again.',
  },
} as const;

type Outcome = keyof typeof OUTCOMES | null;

const DELETE = {
  title: 'Delete the set-aside data?',
  message: 'Whatever is only there can then never be brought back. Your records in use are not changed.',
  confirmLabel: 'Delete',
};

function wordsFor(found: Inspection): string {
  if (typeof found === 'string') return PROBLEMS[found];
  const gain = found.canAdd
    ? 'It holds something that your records lack. Bringing it back keeps your later changes.'
    : 'It has nothing to add to your records.';
  return found.losses.length > 0 ? `${gain} Still damaged: ${describeLosses(found.losses)}.` : gain;
}

function SetAsideSheet({
  aside,
  onDone,
}: {
  aside: SetAside;
  onDone: (outcome: Outcome) => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const [found, setFound] = useState<Inspection>();
  useEffect(() => void dispatch(inspectSetAside(aside)).then(setFound), [dispatch, aside]);

  const report = (work: Promise<boolean>, ifDone: Outcome, ifNot: Outcome): void =>
    void work.then(
      (isDone) => onDone(isDone ? ifDone : ifNot),
      () => onDone('failed'),
    );
  return (
    <Sheet testID="set-aside">
      <Text variant="strong">{`Set aside: records last saved ${format.when('moment', aside.savedAt)}`}</Text>
      <Text>{found ? wordsFor(found) : 'Reading it…'}</Text>
      <Columns least={110}>
        {found === 'failed' && <Button label="Try again" onPress={() => onDone(null)} />}
        {typeof found === 'object' && found.canAdd && (
          <Button
            kind="primary"
            label="Bring back"
            onPress={() => report(dispatch(bringBack(aside)), 'back', 'failed')}
          />
        )}
        <Button
          label="Delete"
          onPress={() => confirm(DELETE, () => report(dispatch(deleteSetAside(aside)), null, 'onlyCopy'))}
        />
      </Columns>
    </Sheet>
  );
}

export function SetAsideData(): ReactElement {
  const dispatch = useAppDispatch();
  const [all, setAll] = useState<SetAside[]>([]);
  // A new object after each action, so that everything is listed and read again.
  const [last, setLast] = useState<{ outcome: Outcome }>();
  useEffect(() => void dispatch(listSetAside()).then(setAll), [dispatch, last]);
  return (
    <>
      {last?.outcome && <Notice {...OUTCOMES[last.outcome]} />}
      {all.map((aside) => (
        <SetAsideSheet key={aside.generation} aside={aside} onDone={(outcome) => setLast({ outcome })} />
      ))}
    </>
  );
}
