export * from './dimensions';
export * from './types';
