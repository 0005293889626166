import { createEntry } from '@/test/support/journalFixtures';
import { renderScreen } from '@/test/support/renderScreen';
import { storeRecords } from '@/test/support/writingActions';
import { screen } from '@testing-library/react-native';

import { useJournalEntries } from './useJournalEntries';

const ENTRIES = Array.from({ length: 20 }, (_, daysAgo) => createEntry(`entry-${daysAgo}`, { daysAgo }));

test('after a restart, the newest entries render before the whole journal is read', async () => {
  const renders = [];
  const Probe = () => {
    renders.push(useJournalEntries());
    return null;
  };
  const services = await renderScreen(Probe);
  await storeRecords('journalEntry', ENTRIES.toReversed());
  await screen.unmountAsync();
  await renderScreen(Probe, { services });

  expect(renders.findLast(({ isLoaded }) => !isLoaded).entries).toMatchObject(ENTRIES.slice(0, 12));
  expect(renders.at(-1)).toMatchObject({ isLoaded: true, entries: ENTRIES });
});
