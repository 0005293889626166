import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/dates';
import type { AutopilotMap } from '@leeward/domain';

import { LoopSection } from './LoopSection';
import { PatternCard } from './PatternCard';
import { PetalChart } from './PetalChart';
import { ProfileShapeNotice } from './ProfileShapeNotice';
import { StrengthsSection } from './StrengthsSection';
import { TechniquesSection } from './TechniquesSection';
import { TriggersSection } from './TriggersSection';

export const MapResult = ({ map }: { map: AutopilotMap }) => {
  const { t } = useTranslation('map');
  const [topTrigger] = map.triggers;
  return (
    <>
      <PetalChart scores={map.patternScores} />
      <ProfileShapeNotice scores={map.patternScores} />
      <PatternCard rank="dominant" pattern={map.dominantPattern} />
      <PatternCard rank="secondary" pattern={map.secondaryPattern} />
      <TriggersSection triggers={map.triggers} />
      {topTrigger && <LoopSection trigger={topTrigger} pattern={map.dominantPattern} />}
      <TechniquesSection map={map} />
      <StrengthsSection strengths={map.strengths} />
      <Text variant="small" className="my-2 text-center">
        {t('result.disclaimer', { date: formatDate(map.createdAt) })}
      </Text>
    </>
  );
};
