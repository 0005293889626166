import type { AppleAccountStore } from './apple/store';
import type { CompassStore } from './compass/store';
import type { ContentStore } from './content/store';
import type { CourseStore } from './courses/store';
import type { MapStore } from './maps/store';
import type { PendingActionStore } from './pendingActions/store';
import type { PurchaseStore } from './purchases/store';
import type { RateLimitStore } from './rateLimits/store';
import type { SessionStore } from './sessions/store';
import type { SyncStore } from './sync/store';
import type { UserStore } from './users/store';

export type Stores = {
  appleAccounts: AppleAccountStore;
  compass: CompassStore;
  content: ContentStore;
  courses: CourseStore;
  maps: MapStore;
  pendingActions: PendingActionStore;
  purchases: PurchaseStore;
  rateLimits: RateLimitStore;
  sessions: SessionStore;
  sync: SyncStore;
  users: UserStore;
  /** Rejects while the underlying database does not answer. */
  checkHealth: () => Promise<void>;
  close: () => Promise<void>;
};
