// A browser says nothing of its keyboard. Android's Chrome shrinks the page for it. Safari draws it over the page,
// and shrinks only the visual viewport.
import { useLayoutEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { LAYOUT } from './layout';

// More than a browser's own bars take, and less than any keyboard.
const LEAST_KEYBOARD_PX = 150;
// Long enough for the tap that took the focus to end before anything moves.
const AFTER_BLUR_MS = 400;

/** The part of the page that an open keyboard leaves in view. */
type Room = { top: number; height: number } | null;

const viewport = window.visualViewport!;
/** The page's height with no keyboard, for each way that the phone has been held. */
const fullHeightByWidth = new Map<number, number>();
const listeners = new Set<() => void>();
let room: Room = null;

const fieldInUse = (): Element | null => document.querySelector('input:focus, textarea:focus');

function measure(): void {
  const { clientWidth, clientHeight } = document.documentElement;
  const isTyping = fieldInUse() !== null;
  const fullHeight = Math.max(clientHeight, (isTyping && fullHeightByWidth.get(clientWidth)) || 0);
  fullHeightByWidth.set(clientWidth, fullHeight);
  // Zooming in also shrinks and moves the visual viewport, and the app must stay put under it.
  const height = Math.round(viewport.height * viewport.scale);
  const top = viewport.scale > 1 ? 0 : viewport.pageTop;
  room = isTyping && fullHeight - height >= LEAST_KEYBOARD_PX ? { top, height } : null;
  listeners.forEach((listener) => listener());
}

measure();
viewport.addEventListener('resize', measure);
viewport.addEventListener('scroll', measure);
document.addEventListener('focusout', () => setTimeout(measure, AFTER_BLUR_MS));

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Ends the whole app at the keyboard's top, so that no bar or list is ever under it. It must fill the window. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  const inView = useSyncExternalStore(subscribe, () => room);
  const height = inView?.height;
  // The browser brought the field into view before the app shrank around it.
  useLayoutEffect(() => {
    if (height) fieldInUse()?.scrollIntoView({ block: 'nearest' });
  }, [height]);
  return <View style={inView ?? LAYOUT.fill}>{children}</View>;
}

export const useIsKeyboardOpen = (): boolean => useSyncExternalStore(subscribe, () => room !== null);

// A browser scrolls the field in use into view by itself.
export { ScrollView as FieldScroller } from 'react-native';
