import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SyncStatusLine } from '@/components/sync/SyncStatusLine';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { ScreenList } from '@/components/ui/ScreenList';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useSyncRefreshControl } from '@/components/writing/useSyncRefreshControl';
import magnifyIcon from '@iconify-icons/mdi/magnify';
import type { JournalEntry } from '@leeward/domain';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';

import { DraftCard } from './DraftCard';
import { EntryRow } from './EntryRow';
import type { EntryListState } from './useEntryListState';

const ResultCount = ({ list }: { list: EntryListState }) => {
  const { t } = useTranslation('journal');
  if (!list.isLoaded) return <Spinner />;
  if (list.results.length === 0) {
    return (
      <MessageCard
        icon={magnifyIcon}
        color="mist"
        title={t('list.noResultsTitle')}
        message={t('list.noResultsMessage')}
        action={{ label: t('list.clear'), onPress: list.clearFilter }}
      />
    );
  }
  return (
    <View className="-mt-2 flex-row flex-wrap items-center justify-between">
      <Text variant="small" aria-live="polite">
        {t('entryCount', { count: list.results.length })}
      </Text>
      <Button variant="text" isCompact className="-mr-4" label={t('list.clear')} onPress={list.clearFilter} />
    </View>
  );
};

type Props = { list: EntryListState; onOpenDraft: () => void };

export const EntryList = ({ list, onOpenDraft }: Props) => {
  const { results, appliedFilter, isFiltered } = list;
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlashListRef<JournalEntry>>(null);
  const isFocused = useIsFocused();
  const shownFilterRef = useRef(appliedFilter);

  // A new filter starts at the top. A covered list cannot scroll, so it waits for the focus.
  useEffect(() => {
    if (!isFocused || shownFilterRef.current === appliedFilter) return;
    shownFilterRef.current = appliedFilter;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [appliedFilter, isFocused]);

  return (
    <ScreenList
      ref={listRef}
      data={results}
      renderItem={({ item, index }) => (
        <EntryRow entry={item} previousEntry={results[index - 1]} query={appliedFilter.query} />
      )}
      refreshControl={refreshControl}
      ListHeaderComponent={
        isFiltered ? (
          <ResultCount list={list} />
        ) : (
          <View className="-mt-2">
            <SyncStatusLine />
            <DraftCard onPress={onOpenDraft} />
          </View>
        )
      }
      // Lets the last entry scroll clear of the floating button.
      ListFooterComponent={<View className="h-16" />}
    />
  );
};
