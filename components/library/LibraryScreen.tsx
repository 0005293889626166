import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import historyIcon from '@iconify-icons/mdi/history';
import downloadIcon from '@iconify-icons/mdi/tray-arrow-down';
import type { LibraryFilter } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { LibraryResults } from './LibraryResults';
import { TypeFilter } from './TypeFilter';

const NO_FILTER: LibraryFilter = { query: '', type: null };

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
  // Not deferred: FlashList changes its layouts during render, and throws if a row is measured before the commit.
  const [filter, setFilter] = useState(NO_FILTER);

  return (
    <Screen isTab isScrollable={false} title={t('title')} actions={<LibraryActions />}>
      <View className="px-5">
        <SearchField
          label={t('search')}
          value={filter.query}
          onChangeText={(query) => setFilter({ ...filter, query })}
        />
      </View>
      <TypeFilter selectedType={filter.type} onSelect={(type) => setFilter({ ...filter, type })} />
      <LibraryResults filter={filter} onClearFilter={() => setFilter(NO_FILTER)} />
    </Screen>
  );
};
