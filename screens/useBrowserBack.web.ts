// React Navigation's linking restores whole states: Forward would reopen a deleted rocket, and a form that refuses
// to be left would fall out of step. So the history holds only a count of the steps that Back can take.
import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAsk, useIsAsking } from '@/components/Dialog';
import type { RootRoutes } from '@/src/screens/routes';

const historyDepth = (): number => history.state?.depth ?? 0;

export function useBrowserBack(navigation: NavigationContainerRefWithCurrent<RootRoutes>): void {
  const ask = useAsk();
  const isAsking = useIsAsking();
  const isMoving = useRef(false);

  const appDepth = useEffectEvent((): number => {
    const root = navigation.isReady() ? navigation.getRootState() : undefined;
    const isOnLaterTab = (root?.routes[0].state?.index ?? 0) > 0;
    return Math.max((root?.index ?? 0) + Number(isOnLaterTab), Number(isAsking));
  });

  /** `canGoForward` is set where the entries ahead are known to be there. */
  const follow = useEffectEvent((canGoForward = false): void => {
    const missing = appDepth() - historyDepth();
    if (isMoving.current || missing === 0) return;
    // Chrome's Back skips an entry that was added without a tap, so one that is still there is returned to.
    if (missing < 0 || canGoForward) {
      isMoving.current = true;
      history.go(missing);
    } else while (historyDepth() < appDepth()) history.pushState({ depth: historyDepth() + 1 }, '');
  });

  const onPop = useEffectEvent((): void => {
    const wasOurs = isMoving.current;
    isMoving.current = false;
    if (wasOurs || historyDepth() >= appDepth()) return follow();
    if (isAsking) ask(null);
    else navigation.goBack();
    // Until the app has answered, its depth is not known.
    isMoving.current = true;
    setTimeout(() => {
      isMoving.current = false;
      follow(true);
    });
  });

  useEffect(() => {
    const pop = (): void => onPop();
    window.addEventListener('popstate', pop);
    const stop = navigation.addListener('state', () => follow());
    return () => {
      window.removeEventListener('popstate', pop);
      stop();
    };
  }, [navigation]);
  useEffect(() => follow(), [isAsking]);
}
