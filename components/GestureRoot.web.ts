// In a browser the gestures need no root, so their library can load after the first screen.
export { Fragment as GestureRoot } from 'react';
