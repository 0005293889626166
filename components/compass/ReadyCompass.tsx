import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/tokens';
import type { CompassTip, SharedProfile, Strength } from '@leeward/domain';

import { ScoreComparison } from './ScoreComparison';
import { TipCard } from './TipCard';

const StrengthColumn = ({ name, strengths, color }: { name: string; strengths: Strength[]; color: ColorName }) => {
  const { t } = useTranslation();
  return (
    <View className="min-w-[40%] max-w-full grow items-start gap-2">
      <Text variant="strong" className="max-w-full">
        {name}
      </Text>
      {strengths.map((strength) => (
        <Tag key={strength} color={color} label={t(`strengths.${strength}`)} />
      ))}
    </View>
  );
};

type Props = { me: SharedProfile; partner: SharedProfile; tips: CompassTip[] };

export const ReadyCompass = ({ me, partner, tips }: Props) => {
  const { t } = useTranslation('compass');
  return (
    <>
      <ScoreComparison me={me} partner={partner} />
      <Section title={t('ready.tips')}>
        {tips.map((tip) => (
          <TipCard key={tip.id} tip={tip} partnerName={partner.displayName} />
        ))}
      </Section>
      <Section title={t('ready.strengths')}>
        <Card className="flex-row flex-wrap gap-3">
          <StrengthColumn name={t('you')} strengths={me.strengths} color="sea" />
          <StrengthColumn name={partner.displayName} strengths={partner.strengths} color="freeze" />
        </Card>
      </Section>
      <Text variant="small" className="text-center">
        {t('ready.sharedNote')}
      </Text>
    </>
  );
};
