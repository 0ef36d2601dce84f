// The deep import leaves the rest of Victory out of the bundle, but ships no types of its own.
declare module 'victory-native/lib/components/victory-primitives/curve' {
  export { Curve } from 'victory-native';
}
