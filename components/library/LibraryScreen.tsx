import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContentRow } from '@/components/content/ContentRow';
import { CrisisBanner } from '@/components/help/CrisisBanner';
import { IconButton } from '@/components/ui/IconButton';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import historyIcon from '@iconify-icons/mdi/history';
import magnifyIcon from '@iconify-icons/mdi/magnify';
import downloadIcon from '@iconify-icons/mdi/tray-arrow-down';
import type { ContentItem } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';

import { TypeFilter } from './TypeFilter';
import { useLibrarySearch } from './useLibrarySearch';

const renderItem = ({ item }: { item: ContentItem }) => <ContentRow item={item} />;

const LibraryActions = () => {
  const { t } = useTranslation(['library', 'downloads']);
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon={historyIcon}
        color="mist"
        label={t('history.title')}
        onPress={() => navigation.navigate('PracticeHistory')}
      />
      <IconButton
        icon={downloadIcon}
        color="mist"
        label={t('downloads:title')}
        onPress={() => navigation.navigate('Downloads')}
      />
    </>
  );
};

export const LibraryScreen = () => {
  const { t } = useTranslation('library');
  const { catalogueQuery, filter, results, updateFilter, clearFilter } = useLibrarySearch();
  const listRef = useRef<FlashListRef<ContentItem>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  return (
    <Screen isTab isScrollable={false} title={t('title')} actions={<LibraryActions />}>
      <View className="px-5">
        <SearchField label={t('search')} value={filter.query} onChangeText={(query) => updateFilter({ query })} />
      </View>
      <TypeFilter selectedType={filter.type} onSelect={(type) => updateFilter({ type })} />
      <ScreenList
        ref={listRef}
        data={results}
        renderItem={renderItem}
        ListHeaderComponent={<CrisisBanner text={filter.query} />}
        ListFooterComponent={
          <View className="pt-3">
            {!catalogueQuery.data && <QueryFallback query={catalogueQuery} />}
            {catalogueQuery.data && results.length === 0 && (
              <MessageCard
                icon={magnifyIcon}
                color="mist"
                title={t('noResults.title')}
                message={t('noResults.message')}
                action={{ label: t('noResults.action'), onPress: clearFilter }}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
};
