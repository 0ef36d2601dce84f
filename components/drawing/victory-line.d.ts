// The deep import leaves the rest of Victory out of the bundle, but ships no types of its own.
declare module 'victory-native/lib/components/victory-line' {
  export { VictoryLine } from 'victory-native';
}
