import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Strength } from '@leeward/domain';

export const StrengthsSection = ({ strengths }: { strengths: Strength[] }) => {
  const { t } = useTranslation(['map', 'common']);
  return (
    <Section title={t('result.strengths')}>
      <Card className="gap-4">
        {strengths.map((strength) => (
          <View key={strength} className="items-start gap-1.5">
            <Tag label={t(`common:strengths.${strength}`)} />
            <Text color="mist">{t(`strengths.${strength}`)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
};
