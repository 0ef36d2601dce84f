export * from './body';
export * from './fin-outline';
export * from './fin-root';
export * from './geometry';
export * from './planform';
export * from './record';
