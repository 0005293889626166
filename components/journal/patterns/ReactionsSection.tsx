import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { countPatterns, PATTERNS } from '@leeward/domain';

import { CountBar } from './CountBar';
import type { PatternSectionProps } from './types';

export const ReactionsSection = ({ period, onSelect }: PatternSectionProps) => {
  const { t } = useTranslation(['journal', 'common']);
  const patternCounts = countPatterns(period.entries);
  const previousCounts = period.previousEntries && countPatterns(period.previousEntries);

  return (
    <Section title={t('patterns.reactions')}>
      <Card hasPadding={false} className="py-2">
        {PATTERNS.map((pattern) => (
          <CountBar
            key={pattern}
            label={t(`common:patterns.${pattern}`)}
            color={pattern}
            count={patternCounts[pattern]}
            highestCount={Math.max(...Object.values(patternCounts))}
            previousCount={previousCounts && previousCounts[pattern]}
            onPress={() => onSelect({ title: t(`common:patterns.${pattern}`), filter: { pattern } })}
          />
        ))}
      </Card>
    </Section>
  );
};
