import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getRecordKey, type RecordReference } from '@leeward/domain';

const PAGE_SIZE = 10;

type Props<Item> = { subject: 'refused' | 'recovered' | 'versions'; items: Item[]; ItemCard: ComponentType<Item> };

export const RecoverySection = <Item extends RecordReference>({ subject, items, ItemCard }: Props<Item>) => {
  const { t } = useTranslation('sync');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;

  return (
    <Section title={t(`${subject}.title`)}>
      <Text variant="small" color="mist">
        {t(`${subject}.explanation`)}
      </Text>
      {items.slice(0, visibleCount).map((item) => (
        <ItemCard key={getRecordKey(item)} {...item} />
      ))}
      {items.length > visibleCount && (
        <Button variant="text" label={t('showMore')} onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Section>
  );
};
