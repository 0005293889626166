import { type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getRecordKey, type RecordReference } from '@leeward/domain';

const INITIAL_CARD_COUNT = 10;

type Props<Item> = { subject: 'refused' | 'recovered' | 'versions'; items: Item[]; ItemCard: ComponentType<Item> };

export const RecoverySection = <Item extends RecordReference>({ subject, items, ItemCard }: Props<Item>) => {
  const { t } = useTranslation('sync');

  if (items.length === 0) return null;

  return (
    <Section title={t(`${subject}.title`)}>
      <Text variant="small">{t(`${subject}.explanation`)}</Text>
      <PagedList
        items={items}
        initialCount={INITIAL_CARD_COUNT}
        renderItem={(item) => <ItemCard key={getRecordKey(item)} {...item} />}
      />
    </Section>
  );
};
