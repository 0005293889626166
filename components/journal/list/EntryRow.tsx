import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { JournalEntry } from '@leeward/domain';

import { formatEntryDatePart } from '../entryDates';

import { EntryCard } from './EntryCard';

type Props = { entry: JournalEntry; previousEntry: JournalEntry | undefined; query?: string };

const formatMonth = ({ data }: JournalEntry) => formatEntryDatePart(data, 'MMMM YYYY');

/** An entry's card, below a heading if it is the first of its month. */
export const EntryRow = ({ entry, previousEntry, query }: Props) => {
  const month = formatMonth(entry);
  const isFirstOfMonth = !previousEntry || formatMonth(previousEntry) !== month;

  return (
    <View>
      {isFirstOfMonth && (
        <Text role="heading" aria-level={2} variant="overline" className={previousEntry ? 'pb-2.5 pt-3' : 'pb-2.5'}>
          {month}
        </Text>
      )}
      <EntryCard id={entry.id} data={entry.data} query={query} />
    </View>
  );
};
