export * from './airframe';
export * from './barrowman';
export * from './margin';
