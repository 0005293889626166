import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import flashIcon from '@iconify-icons/mdi/flash-outline';
import pauseIcon from '@iconify-icons/mdi/pause';
import repeatIcon from '@iconify-icons/mdi/repeat';
import windIcon from '@iconify-icons/mdi/weather-windy';
import type { Pattern, Trigger } from '@leeward/domain';

type Props = { trigger: Trigger; pattern: Pattern };

export const LoopSection = ({ trigger, pattern }: Props) => {
  const { t } = useTranslation('map');
  const steps = [
    { key: 'trigger', icon: flashIcon, color: 'lamp', text: t(`triggers.${trigger}`) },
    { key: 'reaction', icon: windIcon, color: pattern, text: t(`patterns.${pattern}.reaction`) },
    { key: 'consequence', icon: repeatIcon, color: 'mist', text: t(`patterns.${pattern}.consequence`) },
    { key: 'exit', icon: pauseIcon, color: 'sea', text: t(`patterns.${pattern}.exit`) }
  ] as const;

  return (
    <Section title={t('loop.title')}>
      <Card hasPadding={false} className="px-4 pt-4">
        {steps.map(({ key, icon, color, text }, index) => (
          <View key={key} className="flex-row gap-3">
            <View className="items-center">
              <IconBadge icon={icon} color={color} size={36} />
              {index < steps.length - 1 && <View className="w-0.5 flex-1 bg-raised" />}
            </View>
            <View className="flex-1 pb-4">
              <Text variant="overline" color={color}>
                {t(`loop.${key}`)}
              </Text>
              <Text>{text}</Text>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
};
