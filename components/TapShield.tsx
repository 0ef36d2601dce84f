// The second half of a double tap would land on whatever the first brought under the finger.
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { TARGET } from './theme';

const DOUBLE_TAP_MS = 400;

type Spot = { x: number; y: number } | null;

let spot: Spot = null;
let lastTap: { control: object; at: number } | null = null;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function shield(next: Spot): void {
  if (next === spot) return;
  spot = next;
  listeners.forEach((listener) => listener());
}

/** False for the second half of a double tap, which on a phone can arrive before the shield is drawn. */
export function admitTap(control: object, x?: number, y?: number): boolean {
  const at = performance.now();
  if (lastTap?.control === control && at - lastTap.at < DOUBLE_TAP_MS) return false;
  lastTap = { control, at };
  if (x && y) shield({ x, y });
  return true;
}

/** A tap that follows typing is a new one. */
export function forgetTap(): void {
  lastTap = null;
}

/** Covers the last tap's spot for a moment. It goes last in a window, over everything else. */
export function TapShield(): ReactElement | null {
  const at = useSyncExternalStore(subscribe, () => spot);
  useEffect(() => {
    if (!at) return;
    const timer = setTimeout(() => shield(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [at]);
  return (
    at && (
      <View
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={{
          position: 'absolute',
          left: at.x - TARGET / 2,
          top: at.y - TARGET / 2,
          width: TARGET,
          height: TARGET,
        }}
      />
    )
  );
}
