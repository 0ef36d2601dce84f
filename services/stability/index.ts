export * from './barrowman';
export * from './margin';
