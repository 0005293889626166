export * from './inviteCode';
export * from './types';
