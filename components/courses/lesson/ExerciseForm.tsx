import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CrisisBanner } from '@/components/help/CrisisBanner';
import { EarlierVersionsButton } from '@/components/sync/EarlierVersionsButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { LeaveGuard } from '@/components/writing/LeaveGuard';
import lockIcon from '@iconify-icons/mdi/lock-outline';
import { DEFAULT_TEXT_LIMIT, type Lesson } from '@leeward/domain';

import { useExerciseAnswers } from './useExerciseAnswers';

export const ExerciseForm = ({ lesson }: { lesson: Lesson }) => {
  const { t } = useTranslation(['courses', 'common']);
  const { isLoaded, getAnswer, saveAnswer, hasFailedSave, retryFailedSaves, discardUnsavedAnswers } =
    useExerciseAnswers(lesson.id);
  if (!isLoaded) return null;

  return (
    <View className="mt-1 gap-5">
      <Notice icon={lockIcon} message={t('exercise.privacy')} />
      <EarlierVersionsButton
        kind="lessonProgress"
        id={lesson.id}
        hasUnsavedChanges={hasFailedSave}
        onRestore={discardUnsavedAnswers}
      />
      {lesson.prompts.map(({ id, label, hint }) => {
        const { text, errorMessage } = getAnswer(id);
        return (
          <Fragment key={id}>
            <TextField
              multiline
              label={label}
              hint={hint}
              value={text}
              errorMessage={errorMessage}
              maxCodePoints={DEFAULT_TEXT_LIMIT}
              onChangeText={(newText) => void saveAnswer(id, newText)}
            />
            <CrisisBanner text={text} />
          </Fragment>
        );
      })}
      {hasFailedSave && <Button variant="secondary" label={t('common:actions.save')} onPress={retryFailedSaves} />}
      <LeaveGuard isActive={hasFailedSave} />
    </View>
  );
};
