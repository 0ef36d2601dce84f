import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { RootRoutes } from '@/src/screens/routes';

/** A phone's own Back reaches the navigators by itself. */
export function useBrowserBack(_navigation: NavigationContainerRefWithCurrent<RootRoutes>): void {}
