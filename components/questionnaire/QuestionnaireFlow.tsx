import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { ErrorNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useCreateMap } from '@/hooks/useMaps';
import compassIcon from '@iconify-icons/mdi/compass-rose';
import type { Question } from '@leeward/domain';

import { Statement } from './Statement';
import { useQuestionnaireState } from './useQuestionnaireState';

type Props = { attemptId: string; questions: Question[] };

export const QuestionnaireFlow = ({ attemptId, questions }: Props) => {
  const { t } = useTranslation(['map', 'common']);
  const { isLoaded, answers, questionIndex, saveError, showQuestion, answerQuestion } = useQuestionnaireState(
    attemptId,
    questions
  );
  const submission = useCreateMap();
  if (!isLoaded) return <Spinner />;

  const question = questions[questionIndex];
  const position = t('questionnaire.position', {
    number: Math.min(questionIndex + 1, questions.length),
    total: questions.length
  });

  return (
    <>
      <ProgressBar label={position} progress={questionIndex / questions.length} />
      <Text variant="overline">{position}</Text>
      {questionIndex === 0 && <Text variant="small">{t('questionnaire.hint')}</Text>}
      {question ? (
        <Statement
          text={question.text}
          answer={answers[question.id]}
          onAnswer={(answer) => answerQuestion(question.id, answer)}
        />
      ) : (
        <View className="grow justify-center gap-3">
          <MessageCard
            icon={compassIcon}
            title={t('questionnaire.doneTitle')}
            message={t('questionnaire.doneMessage')}
          />
          <ErrorNotice error={submission.error} />
          <Button
            label={t('questionnaire.submit')}
            isLoading={submission.isPending}
            onPress={() => submission.mutate({ attemptId, answers })}
          />
        </View>
      )}
      <ErrorNotice error={saveError} />
      <View className="-mx-4 -mb-3 min-h-touch flex-row flex-wrap">
        {questionIndex > 0 && (
          <Button
            variant="text"
            isCompact
            label={t('questionnaire.previous')}
            onPress={() => showQuestion(questionIndex - 1)}
          />
        )}
        {question && answers[question.id] !== undefined && (
          <Button
            variant="text"
            isCompact
            className="ml-auto"
            label={t('common:actions.next')}
            onPress={() => showQuestion(questionIndex + 1)}
          />
        )}
      </View>
    </>
  );
};
