import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LabeledCard } from '@/components/ui/LabeledCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useHelpRegion } from '@/hooks/useHelpRegion';
import { getHelpRegion, type HelpRegionCode } from '@leeward/domain';

import { CallCard } from './CallCard';
import { RegionSheet } from './RegionSheet';

/** The crisis line and the emergency number of the user's region, with advice in place of a number that we lack. */
export const RegionNumbers = () => {
  const { t } = useTranslation('help');
  const { regionCode, setRegionCode } = useHelpRegion();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const region = getHelpRegion(regionCode);

  const selectRegion = (selectedCode: HelpRegionCode) => {
    setRegionCode(selectedCode);
    setIsSheetOpen(false);
  };

  return (
    <Section
      title={t(`regions.${regionCode}`)}
      action={{ label: t('region.change'), onPress: () => setIsSheetOpen(true) }}
    >
      {region?.crisisLine ? (
        <CallCard title={t('crisisLine.title')} color="sea" {...region.crisisLine} />
      ) : (
        <LabeledCard label={t('crisisLine.title')} tint="sea">
          <Text variant="small" color="ink">
            {t('crisisLine.unlisted')}
          </Text>
        </LabeledCard>
      )}
      {region ? (
        <CallCard
          title={t('emergency.title')}
          color="lamp"
          name={t('emergency.name')}
          number={region.emergencyNumber}
        />
      ) : (
        <LabeledCard label={t('emergency.title')} tint="lamp">
          <Text variant="small" color="ink">
            {t('emergency.unlisted')}
          </Text>
        </LabeledCard>
      )}
      {isSheetOpen && (
        <RegionSheet selectedCode={regionCode} onSelect={selectRegion} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
};
