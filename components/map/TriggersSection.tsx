import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import type { Trigger } from '@leeward/domain';

export const TriggersSection = ({ triggers }: { triggers: Trigger[] }) => {
  const { t } = useTranslation(['map', 'common']);
  return (
    <Section title={t('result.triggers')}>
      <View className="flex-row flex-wrap gap-2">
        {triggers.map((trigger) => (
          <Tag key={trigger} color="lamp" label={t(`common:triggers.${trigger}`)} />
        ))}
      </View>
    </Section>
  );
};
