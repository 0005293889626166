import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useMaps, useQuestions } from '@/hooks/useMaps';
import { getOpenAttemptId, isRetakeLocked } from '@leeward/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import { QuestionnaireFlow } from './QuestionnaireFlow';

export const QuestionnaireScreen = () => {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const maps = useMaps();
  const questions = useQuestions();
  const latestMap = maps.data?.[0];
  const hasCurrentMap = latestMap !== undefined && isRetakeLocked(latestMap.createdAt, new Date());

  // This covers a submission here, a submission on another device, and a link opened during the retake lock.
  useEffect(() => {
    if (hasCurrentMap) navigation.dispatch(StackActions.popTo('Map'));
  }, [hasCurrentMap, navigation]);

  return (
    <Screen title={t('questionnaire.title')}>
      {maps.data && questions.data && !hasCurrentMap ? (
        <QuestionnaireFlow attemptId={getOpenAttemptId(maps.data.length)} questions={questions.data} />
      ) : (
        <QueryFallback query={maps.data ? questions : maps} />
      )}
    </Screen>
  );
};
