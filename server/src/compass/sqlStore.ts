import type { Database } from '../database/connection';
import type { CompassStore } from './store';

export const createSqlCompassStore = (_database: Database): CompassStore => ({ exportUserData: async () => ({}) });
