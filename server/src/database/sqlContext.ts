import type { Sealer } from '../crypto/sealer';

import type { Database } from './connection';

/** The dependencies of a SQL store. */
export type SqlContext = { database: Database; sealer: Sealer };
