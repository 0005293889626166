import { useTranslation } from 'react-i18next';
import { ContentRow } from '@/components/content/ContentRow';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useOpenLibrary } from '@/hooks/useOpenLibrary';
import { formatDate } from '@/utils/dates';
import historyIcon from '@iconify-icons/mdi/history';

import { type HistoryEntry, usePracticeHistory } from './usePracticeHistory';

const HistoryRow = ({ entry: { item, rating, completedAt, isFirstOfDay } }: { entry: HistoryEntry }) => {
  const { t } = useTranslation('library');
  const row = (
    <ContentRow item={item}>
      {rating && (
        <Text variant="small" color={rating === 'better' ? 'sea' : 'mist'} className="px-3 pb-2.5">
          {t(`history.ratings.${rating}`)}
        </Text>
      )}
    </ContentRow>
  );
  return isFirstOfDay ? <Section title={formatDate(completedAt)}>{row}</Section> : row;
};

export const PracticeHistoryScreen = () => {
  const { t } = useTranslation('library');
  const openLibrary = useOpenLibrary();
  const { entries, isLoaded, query } = usePracticeHistory();

  const renderEmptyState = () => {
    if (!isLoaded) return <Spinner />;
    if (!query.data) return <QueryFallback query={query} />;
    return (
      <MessageCard
        icon={historyIcon}
        title={t('history.empty.title')}
        message={t('history.empty.message')}
        action={{ label: t('open'), onPress: openLibrary }}
      />
    );
  };

  return (
    <Screen isScrollable={false} title={t('history.title')}>
      <ScreenList
        data={entries}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        getItemType={(entry) => Number(entry.isFirstOfDay)}
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
};
