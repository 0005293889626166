import type { SourceItem } from './itemSchema';
import { listItemIds, loadItem } from './loadItem';

/** Visits the ids on the command line, or all items. An error sets exit code 1 and does not stop the other items. */
export const forEachSelectedItem = async (callback: (item: SourceItem) => Promise<void>) => {
  const requestedIds = process.argv.slice(2);
  for (const id of requestedIds.length > 0 ? requestedIds : listItemIds()) {
    try {
      await callback(loadItem(id));
    } catch (error) {
      console.error(`content/items/${id}.yaml: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
};
