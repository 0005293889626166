import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { LabeledCard } from '@/components/ui/LabeledCard';
import { Text } from '@/components/ui/Text';
import type { CompassTip } from '@leeward/domain';

export const TipCard = ({ tip: { kind, title, text }, partnerName }: { tip: CompassTip; partnerName: string }) => {
  const { t } = useTranslation('compass');

  if (kind === 'phrase') {
    return (
      <LabeledCard label={t('tips.phrase')} tint="sea">
        <Text variant="quote">{t('quotation', { text })}</Text>
        <Text variant="small">{title}</Text>
      </LabeledCard>
    );
  }
  return (
    <Card className="gap-1">
      {kind !== 'loop' && (
        <Text variant="overline" color={kind === 'self' ? 'lamp' : 'freeze'}>
          {t(`tips.${kind}`, { name: partnerName })}
        </Text>
      )}
      <Text variant="heading">{title}</Text>
      <Text color="mist">{text}</Text>
    </Card>
  );
};
