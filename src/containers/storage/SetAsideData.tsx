import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { Columns, Sheet } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Format } from '@/services/units';
import {
  deleteSetAside,
  listSetAside,
  recoverSetAside,
  type Recovery,
  type SetAside,
} from '@/stores/persistence/set-aside';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

const PROBLEMS = {
  failed: 'The storage did not answer. It stays set aside.',
  damaged: 'It is still damaged, and stays set aside.',
  newer: 'It is from a newer version. Update the app, then try again.',
};

const RECOVER = {
  title: 'Bring this data back?',
  message:
    'If it can be read, it joins your records. Where a rocket or part is in both, the set-aside one is used, and your records as they are now are set aside in turn.',
  confirmLabel: 'Bring back',
};

const DELETE = {
  title: 'Delete the set-aside data?',
  message:
    'Its rockets and notes can then never be brought back. Photo files stay until you delete all data.',
  confirmLabel: 'Delete',
};

const wordsFor = (outcome: Recovery, format: Format): string =>
  typeof outcome === 'string'
    ? PROBLEMS[outcome]
    : `The records of ${format.when('moment', outcome.savedAt)} are back.${outcome.replacedSome ? ' Those that they replaced are set aside.' : ''}`;

export function SetAsideData(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const emptied = useAppSelector((state) => state.session.emptied);
  const [all, setAll] = useState<SetAside[]>([]);
  const [last, setLast] = useState<{ outcome: Recovery | void }>();
  useEffect(() => void dispatch(listSetAside()).then(setAll), [dispatch, last, emptied]);

  const report = (work: Promise<Recovery | void>): void =>
    void work.catch(() => 'failed' as const).then((outcome) => setLast({ outcome }));
  return (
    <>
      {last?.outcome && (
        <Notice
          tone={typeof last.outcome === 'string' ? 'warning' : 'info'}
          text={wordsFor(last.outcome, format)}
        />
      )}
      {all.map((aside) => (
        <Sheet key={aside.prefix} testID="set-aside">
          <Text variant="strong">{`Set aside: records last saved ${format.when('moment', aside.savedAt)}`}</Text>
          <Columns least={110}>
            <Button
              label="Try again"
              onPress={() => confirm(RECOVER, () => report(dispatch(recoverSetAside(aside))))}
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
