export * from './courseProgress';
export * from './types';
