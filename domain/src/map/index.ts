export * from './dimensions';
export * from './profileShape';
export * from './retake';
export * from './scoring';
export * from './techniques';
export * from './types';
