import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { useAsk } from '@/components/Dialog';
import { dayOf, toWallTime } from '@/services/dates';
import { beginFlightNote } from '@/stores/build-log/flights';
import { selectLoggedFlights, selectUnfinished } from '@/stores/build-log/selectors';
import { selectFlight } from '@/stores/rockets/selectors';
import { useAppDispatch, useAppSelector, useAppStore, useFormat } from '../hooks';

interface Props {
  rocketId: string;
  onOpen: (noteId: string) => void;
}

export function LogFlightButton({ rocketId, onOpen }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const flies = useAppSelector((state) => selectFlight(state, rocketId)?.outcome === 'flies');
  const logged = useAppSelector((state) => selectLoggedFlights(state, rocketId).length);
  const store = useAppStore();
  const ask = useAsk();
  const format = useFormat();
  const begin = (): void => {
    const noteId = dispatch(beginFlightNote(rocketId));
    if (noteId) onOpen(noteId);
  };
  const beginOrFinish = (): void => {
    const today = dayOf(toWallTime(new Date()));
    const unfinished = selectUnfinished(store.getState(), rocketId).find(
      ({ newNote }) => newNote?.flight && dayOf(newNote.at) === today,
    )?.newNote;
    if (!unfinished) return begin();
    ask({
      title: 'A flight is not saved yet',
      message: `You began to log one at ${format.when('clock', unfinished.at)}. It waits in the build log.`,
      answers: [
        { label: 'Finish that one', onChoose: () => onOpen(unfinished.id) },
        { label: 'Log another flight', onChoose: begin },
      ],
    });
  };
  return flies ? (
    <Button
      label="Log this flight"
      detail={logged > 0 ? `${logged} logged` : undefined}
      onPress={beginOrFinish}
    />
  ) : null;
}
