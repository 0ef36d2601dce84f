import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';
import type { FlightCard } from '@/services/flight-card/card';
import { prepareFlightCard, type SendCard } from '@/stores/flight-card';
import { useAppDispatch } from '../hooks';

interface CardExport {
  /** The PDF is being made or shared. Android throws if a second share opens over the first. */
  isBusy: boolean;
  hasFailed: boolean;
  /** Shares the PDF. If it could not be made, this tries to make it again. */
  start(): void;
}

/** Keeps a PDF of the card ready while it shows. One of an earlier card is never shared. */
export function useCardExport(card: FlightCard): CardExport {
  const dispatch = useAppDispatch();
  // A frame late, so that the card is on screen before its page is laid out.
  const isShown = useDeferredValue(useIsFocused(), false);
  const [attempt, setAttempt] = useState(0);
  const [made, setMade] = useState<{ card: FlightCard; send: SendCard | null } | null>(null);
  const [sharing, setSharing] = useState<'idle' | 'open' | 'failed'>('idle');

  useEffect(() => {
    if (!isShown) return;
    let isWanted = true;
    void dispatch(prepareFlightCard(card))
      .catch(() => null)
      .then((send) => isWanted && setMade({ card, send }));
    return () => void (isWanted = false);
  }, [dispatch, card, isShown, attempt]);

  const send = made?.card === card ? made.send : undefined;
  return {
    isBusy: send === undefined || sharing === 'open',
    hasFailed: send === null || sharing === 'failed',
    start() {
      if (!send) {
        setMade(null);
        return setAttempt(attempt + 1);
      }
      setSharing('open');
      send().then(
        () => setSharing('idle'),
        () => setSharing('failed'),
      );
    },
  };
}
