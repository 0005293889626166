import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { getEntryMoment, type JournalEntry } from '@leeward/domain';

import { EntryCard } from './EntryCard';

type Props = { entry: JournalEntry; previousEntry: JournalEntry | undefined; query?: string };

/** An entry's card, below a heading if it is the first of its month. */
export const EntryRow = ({ entry, previousEntry, query }: Props) => {
  const locale = useLocale();
  const formatMonth = ({ data }: JournalEntry) => getEntryMoment(data).locale(locale).format('MMMM YYYY');
  const month = formatMonth(entry);
  const isFirstOfMonth = !previousEntry || formatMonth(previousEntry) !== month;

  return (
    <View>
      {isFirstOfMonth && (
        <Text
          role="heading"
          aria-level={2}
          variant="overline"
          color="mist"
          className={previousEntry ? 'pb-2.5 pt-3' : 'pb-2.5'}
        >
          {month}
        </Text>
      )}
      <EntryCard id={entry.id} data={entry.data} query={query} />
    </View>
  );
};
