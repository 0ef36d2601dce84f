// The second half of a double tap would land on whatever the first brought under the finger.
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { TARGET } from './theme';

export const DOUBLE_TAP_MS = 400;

type Spot = { x: number; y: number } | null;

let spot: Spot = null;
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function shield(next: Spot): void {
  spot = next;
  listeners.forEach((listener) => listener());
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
