import { useEffect, type ReactElement } from 'react';
import { useAsk } from '@/components/Dialog';
import { WarningTab } from '@/components/WarningTab';
import { browserTab } from '@/services/device/browser-tab';
import { saveNow } from '@/stores/persistence/thunks';
import { sessionChanged } from '@/stores/session';
import { useAppDispatch, useAppSelector } from '../hooks';

const FAILURES = {
  full: {
    title: 'The storage is full',
    message:
      'Your latest changes are not saved, so keep the app open. Free some space on the device, or delete a rocket or photos here. It tries again with each change.',
  },
  unknown: {
    title: 'The storage is not saving',
    message: 'Your latest changes are not saved, so keep the app open. It tries again with each change.',
  },
};

const REFUSED = {
  title: 'A change was undone',
  message: 'It held a value that cannot be stored. Everything else is saved.',
};

export function SaveWarning(): ReactElement | null {
  const dispatch = useAppDispatch();
  const ask = useAsk();
  const failure = useAppSelector((state) => state.session.saveFailure);
  const changeRefused = useAppSelector((state) => state.session.changeRefused);
  useEffect(() => (failure ? browserTab.guardUnload() : undefined), [failure]);

  if (failure) {
    const tryAgain = {
      label: 'Try again',
      kind: 'primary',
      onChoose: () => void dispatch(saveNow()),
    } as const;
    return (
      <WarningTab
        label="Could not save"
        onPress={() => ask({ ...FAILURES[failure], answers: [tryAgain], cancelLabel: 'Close' })}
      />
    );
  }
  const explainRefusal = (): void => {
    dispatch(sessionChanged({ changeRefused: false }));
    ask({ ...REFUSED, answers: [], cancelLabel: 'Close' });
  };
  return changeRefused ? <WarningTab label="Change undone" onPress={explainRefusal} /> : null;
}
