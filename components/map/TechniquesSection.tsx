import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getAnswerLabel } from '@/components/questionnaire/answerLabels';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useQuestions } from '@/hooks/useMaps';
import type { AutopilotMap, Pattern, Trigger } from '@leeward/domain';

import { TechniqueList } from './TechniqueList';

export const TechniquesSection = ({ map }: { map: AutopilotMap }) => {
  const { t } = useTranslation('map');
  const questions = useQuestions().data;

  const renderReason = (techniqueId: string) => {
    const reason = map.techniqueReasons.find((candidate) => candidate.techniqueId === techniqueId);
    if (!reason) return null;
    const statement = questions?.find(({ id }) => id === reason.questionId)?.text;
    return (
      <View className="gap-0.5 border-t border-line px-4 py-3">
        <Text variant="small" color="ink">
          {t(`reasons.${reason.dimension as Pattern | `trigger_${Trigger}`}`)}
        </Text>
        {statement && (
          <Text variant="small">{t('result.citedAnswer', { statement, answer: getAnswerLabel(reason.answer) })}</Text>
        )}
      </View>
    );
  };

  return (
    <Section title={t('result.techniques')}>
      <TechniqueList techniqueIds={map.techniqueIds} renderDetail={renderReason} />
    </Section>
  );
};
