import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { Columns, Sheet } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Format } from '@/services/units';
import { bringBack, deleteSetAside, type BroughtBack } from '@/stores/persistence/bring-back';
import { listSetAside, type SetAside } from '@/stores/persistence/set-aside';
import { useAppDispatch, useFormat } from '../hooks';
import { describeLosses } from './describe-losses';

const PROBLEMS = {
  failed: 'The storage did not answer. It stays set aside.',
  damaged: 'It is still damaged, and stays set aside.',
  newer: 'It is from a newer version. Update the app, then try again.',
};

const BRING_BACK = {
  title: 'Bring this data back?',
  message:
    'It joins your records. Where a rocket, part or setting is in both, the set-aside one is used, and your records as they are now are set aside in turn. If it is still damaged, it only adds what you lack.',
  confirmLabel: 'Bring back',
};

const DELETE = {
  title: 'Delete the set-aside data?',
  message: 'Whatever is only there can then never be brought back. Your records in use are not changed.',
  confirmLabel: 'Delete',
};

function wordsFor(outcome: BroughtBack, format: Format): string {
  if (typeof outcome === 'string') return PROBLEMS[outcome];
  if (outcome.losses.length > 0)
    return `It is still damaged, and stays set aside. Whatever could be read is now in your records. Not readable: ${describeLosses(outcome.losses)}.`;
  return `The records of ${format.when('moment', outcome.savedAt)} are back.${outcome.replacedSome ? ' Those that they replaced are set aside.' : ''}`;
}

export function SetAsideData(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const [all, setAll] = useState<SetAside[]>([]);
  const [last, setLast] = useState<{ outcome: BroughtBack | void }>();
  useEffect(() => void dispatch(listSetAside()).then(setAll), [dispatch, last]);

  const report = (work: Promise<BroughtBack | void>): void =>
    void work.catch(() => 'failed' as const).then((outcome) => setLast({ outcome }));
  return (
    <>
      {last?.outcome && (
        <Notice
          tone={typeof last.outcome === 'string' || last.outcome.losses.length > 0 ? 'warning' : 'info'}
          text={wordsFor(last.outcome, format)}
        />
      )}
      {all.map((aside) => (
        <Sheet key={aside.generation} testID="set-aside">
          <Text variant="strong">{`Set aside: records last saved ${format.when('moment', aside.savedAt)}`}</Text>
          <Text variant="note">While this is kept, so are the files of deleted photos that it may need.</Text>
          <Columns least={110}>
            <Button
              label="Try again"
              onPress={() => confirm(BRING_BACK, () => report(dispatch(bringBack(aside))))}
            />
            <Button
              label="Delete"
              onPress={() => confirm(DELETE, () => report(dispatch(deleteSetAside(aside))))}
            />
          </Columns>
        </Sheet>
      ))}
    </>
  );
}
