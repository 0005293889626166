import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CrisisBanner } from '@/components/help/CrisisBanner';
import { SyncStatusLine } from '@/components/sync/SyncStatusLine';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Spinner } from '@/components/ui/Spinner';
import chartIcon from '@iconify-icons/mdi/chart-box-outline';
import notebookIcon from '@iconify-icons/mdi/notebook-outline';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';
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
    // A filter could hide the entry once it is saved.
    list.clearFilter();
    navigation.navigate('JournalEditor');
  };

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('title')}
      actions={
        hasEntries && (
          <Button
            variant="text"
            isCompact
            className="-mr-2"
            icon={chartIcon}
            label={t('patterns.open')}
            onPress={openPatterns}
          />
        )
      }
    >
      {!hasEntries && !list.isLoaded && <Spinner />}
      {!hasEntries && list.isLoaded && (
        <ScreenScrollView>
          <DraftCard onPress={startEntry} />
          <MessageCard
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
          <Button
            icon={pencilIcon}
            label={t('newEntry')}
            className="absolute bottom-6 right-5 shadow-lg shadow-night"
            onPress={startEntry}
          />
        </>
      )}
    </Screen>
  );
};
