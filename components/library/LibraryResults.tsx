import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContentRow } from '@/components/content/ContentRow';
import { CrisisBanner } from '@/components/help/CrisisBanner';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScreenList } from '@/components/ui/ScreenList';
import magnifyIcon from '@iconify-icons/mdi/magnify';
import type { ContentItem, LibraryFilter } from '@leeward/domain';
import type { FlashListRef } from '@shopify/flash-list';

import { useLibrarySearch } from './useLibrarySearch';

const renderItem = ({ item }: { item: ContentItem }) => <ContentRow item={item} />;

type Props = { filter: LibraryFilter; onClearFilter: () => void };

export const LibraryResults = ({ filter, onClearFilter }: Props) => {
  const { t } = useTranslation('library');
  const { catalogueQuery, results } = useLibrarySearch(filter);
  const listRef = useRef<FlashListRef<ContentItem>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  return (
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
              action={{ label: t('noResults.action'), onPress: onClearFilter }}
            />
          )}
        </View>
      }
    />
  );
};
