import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CrisisBanner } from '@/components/help/CrisisBanner';
import { SyncStatusLine } from '@/components/sync/SyncStatusLine';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Spinner } from '@/components/ui/Spinner';
import { NoRecordsCard } from '@/components/writing/NoRecordsCard';
import chartIcon from '@iconify-icons/mdi/chart-box-outline';
import notebookIcon from '@iconify-icons/mdi/notebook-outline';
import plusIcon from '@iconify-icons/mdi/plus';
import { useNavigation } from '@react-navigation/native';

import { DraftCard } from './list/DraftCard';
import { EntryList } from './list/EntryList';
import { FilterBar } from './list/FilterBar';
import { useEntryListState } from './list/useEntryListState';

export const JournalScreen = () => {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const list = useEntryListState();
  const hasEntries = list.entries.length > 0;

  const openPatterns = () => navigation.navigate('JournalPatterns');
  const startEntry = () => {
    // This also scrolls to the top, so the entry is in view once it is saved.
    list.clearFilter();
    navigation.navigate('JournalEditor');
  };

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('title')}
      actions={
        hasEntries && <IconButton icon={chartIcon} color="mist" label={t('patterns.open')} onPress={openPatterns} />
      }
    >
      {!hasEntries && !list.isLoaded && <Spinner />}
      {!hasEntries && list.isLoaded && (
        <ScreenScrollView>
          <DraftCard onPress={startEntry} />
          <NoRecordsCard
            icon={notebookIcon}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: startEntry }}
          />
          <SyncStatusLine />
        </ScreenScrollView>
      )}
      {hasEntries && (
        <>
          <View className="gap-2 px-5">
            <SearchField
              label={t('list.search')}
              value={list.filter.query}
              onChangeText={(query) => list.updateFilter({ query })}
            />
            <CrisisBanner text={list.filter.query} />
          </View>
          <FilterBar list={list} />
          <EntryList list={list} onOpenDraft={startEntry} />
          {list.results.length > 0 && (
            <IconButton
              icon={plusIcon}
              color="night"
              size={30}
              label={t('newEntry')}
              className="absolute bottom-5 right-5 h-14 w-14 bg-sea shadow-lg shadow-night"
              onPress={startEntry}
            />
          )}
        </>
      )}
    </Screen>
  );
};
