import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { LEGEND_SECTIONS } from '../drawing/legend';
import { ShapeSample } from '../drawing/ShapeSample';

export const LegendPage = () => {
  const { t } = useTranslation('genogram');
  return (
    <>
      <Text color="mist">{t('legend.introduction')}</Text>
      {LEGEND_SECTIONS.map(({ key: sectionKey, entries }) => (
        <Section key={sectionKey} title={t(`legend.${sectionKey}`)}>
          <View className="flex-row flex-wrap gap-y-1">
            {entries.map(({ key, shapes }) => (
              <View key={key} className="min-w-[50%] max-w-full flex-row items-center gap-2.5 pr-2">
                <ShapeSample shapes={shapes} />
                <Text variant="small" color="ink" className="shrink">
                  {t(`legend.${key}`)}
                </Text>
              </View>
            ))}
          </View>
        </Section>
      ))}
    </>
  );
};
