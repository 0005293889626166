import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import type { JournalEntry } from '@leeward/domain';
import { useIsFocused } from '@react-navigation/native';

import { EntryRow } from '../list/EntryRow';

type Props = { title: string; entries: JournalEntry[]; onClose: () => void };

export const SelectionSheet = ({ title, entries, onClose }: Props) => {
  // A sheet covers every screen, so it hides while one of its entries is open.
  const isFocused = useIsFocused();

  return (
    <Sheet isOpen={isFocused && entries.length > 0} title={title} onClose={onClose}>
      <PagedList
        items={entries}
        renderItem={(entry, index) => <EntryRow key={entry.id} entry={entry} previousEntry={entries[index - 1]} />}
      />
    </Sheet>
  );
};
