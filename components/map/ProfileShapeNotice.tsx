import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { getProfileShape, getTopPatterns, type PatternScores } from '@leeward/domain';

export const ProfileShapeNotice = ({ scores }: { scores: PatternScores }) => {
  const { t } = useTranslation(['map', 'common']);
  const shape = getProfileShape(scores);
  if (shape === 'clear') return null;
  const patterns = getTopPatterns(scores)
    .map((pattern) => t(`common:patterns.${pattern}`))
    .join(', ');
  return <Notice message={t(`result.${shape}`, { patterns })} />;
};
