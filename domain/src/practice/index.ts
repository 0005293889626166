export * from './cues';
export * from './dailyCard';
export * from './firstAidRanking';
export * from './librarySearch';
export * from './listening';
export * from './sleepTimer';
export * from './transcript';
