import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncStatusLine } from '@/components/sync/SyncStatusLine';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { Spinner } from '@/components/ui/Spinner';
import { NoRecordsCard } from '@/components/writing/NoRecordsCard';
import { useSyncRefreshControl } from '@/components/writing/useSyncRefreshControl';
import { useRecords } from '@/hooks/useRecords';
import lightbulbIcon from '@iconify-icons/mdi/head-lightbulb-outline';
import plusIcon from '@iconify-icons/mdi/plus';
import { type BeliefWorksheet, sortWorksheets } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { WorksheetCard } from './WorksheetCard';

const renderItem = ({ item }: { item: BeliefWorksheet }) => <WorksheetCard worksheet={item} />;

export const BeliefsScreen = () => {
  const { t } = useTranslation('beliefs');
  const navigation = useNavigation();
  const refreshControl = useSyncRefreshControl();
  const { records, isLoaded } = useRecords('beliefWorksheet');
  const worksheets = useMemo(() => sortWorksheets(records), [records]);
  const startWorksheet = () => navigation.navigate('BeliefWorksheet');

  const emptyCard = (
    <NoRecordsCard
      icon={lightbulbIcon}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: startWorksheet }}
    />
  );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={worksheets.length > 0 && <Button icon={plusIcon} label={t('newWorksheet')} onPress={startWorksheet} />}
    >
      <ScreenList
        data={worksheets}
        renderItem={renderItem}
        refreshControl={refreshControl}
        ListHeaderComponent={worksheets.length > 0 ? SyncStatusLine : null}
        ListFooterComponent={worksheets.length === 0 ? SyncStatusLine : null}
        ListEmptyComponent={isLoaded ? emptyCard : <Spinner />}
      />
    </Screen>
  );
};
