import type { AutopilotMap } from '@leeward/domain';

export type MapStore = {
  /** Newest first. */
  listByUser: (userId: string) => Promise<AutopilotMap[]>;
  /** Inserts `map` only if its user still has `expectedMapCount` maps, so that concurrent submissions create one. */
  insert: (map: AutopilotMap, expectedMapCount: number) => Promise<boolean>;
};
