import * as screens from './later-screens';

type Screens = typeof screens;

/** For a route's `getComponent`, so that the screen's code first runs when it is opened. */
export const later =
  <Name extends keyof Screens>(name: Name) =>
  (): Screens[Name] =>
    screens[name];

// A phone has every screen in its one bundle.
export { Fragment as LaterScreens } from 'react';
