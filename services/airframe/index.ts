export * from './body';
export * from './fin-outline';
export * from './geometry';
export * from './record';
