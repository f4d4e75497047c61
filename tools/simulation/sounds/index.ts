export * from './night';
export * from './random';
export * from './room';
export * from './scene';
export * from './signal';
export * from './voices';
