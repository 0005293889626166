import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { JournalEntry } from '@leeward/domain';
import { useIsFocused } from '@react-navigation/native';

import { EntryRow } from '../list/EntryRow';

const PAGE_SIZE = 20;

type Props = { title: string; entries: JournalEntry[]; onClose: () => void };

export const SelectionSheet = ({ title, entries, onClose }: Props) => {
  const { t } = useTranslation('journal');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // A sheet covers every screen, so it hides while one of its entries is open.
  const isFocused = useIsFocused();

  return (
    <Sheet isOpen={isFocused && entries.length > 0} title={title} onClose={onClose}>
      {entries.slice(0, visibleCount).map((entry, index) => (
        <EntryRow key={entry.id} entry={entry} previousEntry={entries[index - 1]} />
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="text"
          label={t('patterns.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
};
