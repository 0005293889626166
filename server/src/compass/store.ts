import type { UserDataSource } from '../users/store';

export type CompassStore = UserDataSource;
