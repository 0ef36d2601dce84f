// React's `lazy` is not used: it never tries a failed load again, and holds its fallback for 300 ms.
import {
  createContext,
  useContext,
  useDeferredValue,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { SwipeSensorContext } from '@/components/swipe';
import { NotLoadedScreen } from '@/src/screens/recovery/NotLoadedScreen';
import type { RootRoutes, ScreenProps } from '@/src/screens/routes';
import type * as Part from './later-screens';

type Props = ScreenProps<keyof RootRoutes>;

interface Loading {
  screens: typeof Part | null;
  hasFailed: boolean;
  retry: () => void;
}

const LoadingContext = createContext<Loading>({ screens: null, hasFailed: false, retry: () => undefined });

const fetchScreens = (): Promise<typeof Part> => import('./later-screens');

/** Fetches the other screens once the first is drawn, so that they are there before the first tap. */
export function LaterScreens({ children }: { children: ReactNode }): ReactElement {
  const [screens, setScreens] = useState<typeof Part | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) fetchScreens().then(setScreens, () => setHasFailed(true));
  }, [hasFailed]);
  // A screen that is being waited for comes before the cards' swipes.
  const Sensor = useDeferredValue(screens?.SwipeSensor ?? null);
  return (
    <LoadingContext value={{ screens, hasFailed, retry: () => setHasFailed(false) }}>
      <SwipeSensorContext value={Sensor}>{children}</SwipeSensorContext>
    </LoadingContext>
  );
}

const standIns: Partial<Record<keyof typeof Part, ComponentType<Props>>> = {};

/** For a route's `getComponent`, which must give the same component each time. */
export const later = (name: keyof typeof Part) => (): ComponentType<Props> =>
  (standIns[name] ??= (props) => <Later name={name} {...props} />);

function Later({ name, ...props }: Props & { name: keyof typeof Part }): ReactElement {
  const { screens, hasFailed, retry } = useContext(LoadingContext);
  const { navigation } = props;
  if (!screens) {
    const isTab = navigation.getState().type !== 'stack';
    return (
      <NotLoadedScreen hasFailed={hasFailed} onRetry={retry} onBack={isTab ? undefined : navigation.goBack} />
    );
  }
  const Screen = screens[name] as ComponentType<Props>;
  return <Screen {...props} />;
}
