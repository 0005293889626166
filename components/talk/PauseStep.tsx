import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentRow } from '@/components/content/ContentRow';
import { Card } from '@/components/ui/Card';
import { RadioChips } from '@/components/ui/RadioGroup';
import { SceneBanner } from '@/components/ui/SceneBanner';
import { Section } from '@/components/ui/Section';
import { usePracticeItems } from '@/hooks/usePracticeItems';

import { Countdown } from './Countdown';

const PAUSE_MINUTES = [3, 10, 20] as const;

export const PauseStep = () => {
  const { t } = useTranslation(['compass', 'common']);
  const [pauseMinutes, setPauseMinutes] = useState<number>(PAUSE_MINUTES[0]);
  // Bundled items are listed first, so this one also plays offline.
  const practice = usePracticeItems().items.find(({ firstAidNeeds }) => firstAidNeeds.includes('stress'));

  return (
    <>
      <SceneBanner sky="deep" title={t('talk.pause.title')} message={t('talk.pause.message')} />
      <Card className="gap-3">
        <Countdown key={pauseMinutes} durationSec={pauseMinutes * 60} />
        <RadioChips
          label={t('talk.pause.length')}
          options={PAUSE_MINUTES}
          value={pauseMinutes}
          getOptionLabel={(minutes) => t('common:minutes', { count: minutes })}
          onChange={setPauseMinutes}
          className="justify-center"
        />
      </Card>
      {practice && (
        <Section title={t('talk.pause.practice')}>
          <ContentRow item={practice} />
        </Section>
      )}
    </>
  );
};
