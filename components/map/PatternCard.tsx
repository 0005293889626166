import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Pattern } from '@leeward/domain';

const ASPECTS = ['feels', 'protects', 'costs', 'helps'] as const;

type Props = { pattern: Pattern; rank: 'dominant' | 'secondary' };

export const PatternCard = ({ pattern, rank }: Props) => {
  const { t } = useTranslation(['map', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card tint={rank === 'dominant' ? pattern : undefined} hasPadding={false} className="gap-1 px-4 pb-1 pt-4">
      <Text variant="overline" color={pattern}>
        {t(`result.${rank}`)} · {t(`common:patterns.${pattern}`)}
      </Text>
      <Text role="heading" aria-level={2} variant="heading">
        {t(`patterns.${pattern}.title`)}
      </Text>
      <Text color="mist">{t(`patterns.${pattern}.summary`)}</Text>
      {isExpanded &&
        ASPECTS.map((aspect) => (
          <View key={aspect} className="mt-2">
            <Text variant="strong">{t(`result.aspects.${aspect}`)}</Text>
            <Text color="mist">{t(`patterns.${pattern}.${aspect}`)}</Text>
          </View>
        ))}
      <Button
        variant="text"
        isCompact
        className="-ml-4 max-w-full self-start"
        label={t(isExpanded ? 'result.readLess' : 'result.readMore')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Card>
  );
};
