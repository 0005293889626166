export * from './locale';
export * from './searchText';
export * from './textSchema';
