import { useTranslation } from 'react-i18next';
import { ContentRow } from '@/components/content/ContentRow';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useDailyCard } from '@/hooks/useDailyCard';
import chestIcon from '@iconify-icons/mdi/treasure-chest';

import { SavedCard } from './SavedCard';
import { type ChestRow, useChestRows } from './useChestRows';

const Row = ({ row: { id, section, item, isFirstOfSection } }: { row: ChestRow }) => {
  const { t } = useTranslation('chest');
  const content = section === 'cards' ? <SavedCard date={id} card={item} /> : <ContentRow item={item} />;
  return isFirstOfSection ? <Section title={t(`sections.${section}`)}>{content}</Section> : content;
};

const EmptyChest = () => {
  const { t } = useTranslation('chest');
  const { card, toggleSaved } = useDailyCard();
  return (
    <MessageCard
      icon={chestIcon}
      color="lamp"
      title={t('empty.title')}
      message={t('empty.message')}
      action={card && { label: t('saveToday'), onPress: toggleSaved }}
    />
  );
};

export const ChestScreen = () => {
  const { t } = useTranslation('chest');
  const { rows, isLoaded, query } = useChestRows();

  const renderEmptyState = () => {
    if (!isLoaded) return <Spinner />;
    return query.data ? <EmptyChest /> : <QueryFallback query={query} />;
  };

  return (
    <Screen isScrollable={false} title={t('title')}>
      <ScreenList
        data={rows}
        renderItem={({ item }) => <Row row={item} />}
        getItemType={(row) => row.section}
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
};
