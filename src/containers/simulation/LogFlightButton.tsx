import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { beginFlightNote } from '@/stores/build-log/flights';
import { selectLoggedFlights } from '@/stores/build-log/selectors';
import { selectFlight } from '@/stores/rockets/selectors';
import { useAppDispatch, useAppSelector } from '../hooks';

interface Props {
  rocketId: string;
  onOpen: (noteId: string) => void;
}

export function LogFlightButton({ rocketId, onOpen }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const flies = useAppSelector((state) => selectFlight(state, rocketId)?.outcome === 'flies');
  const logged = useAppSelector((state) => selectLoggedFlights(state, rocketId).length);
  const begin = (): void => {
    const noteId = dispatch(beginFlightNote(rocketId));
    if (noteId) onOpen(noteId);
  };
  return flies ? (
    <Button label="Log this flight" detail={logged > 0 ? `${logged} logged` : undefined} onPress={begin} />
  ) : null;
}
