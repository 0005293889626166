import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { showSaveError } from '@/hooks/showSaveError';
import { completeLesson } from '@/hooks/useCourses';
import { useRecord } from '@/hooks/useRecords';
import type { Lesson } from '@leeward/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

type Props = { lesson: Lesson; nextLessonId: string | undefined };

export const CompleteLessonButton = ({ lesson: { id, courseId }, nextLessonId }: Props) => {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const isCompleted = Boolean(useRecord('lessonProgress', id).record?.data.completedAt);
  const { mutate, isPending } = useMutation({ mutationFn: completeLesson, onError: showSaveError });

  const openNextScreen = () =>
    navigation.dispatch(
      nextLessonId
        ? StackActions.replace('Lesson', { lessonId: nextLessonId })
        : StackActions.popTo('Course', { courseId })
    );
  const completedLabel = t(nextLessonId ? 'nextLesson' : 'backToCourse');

  return (
    <Button
      label={isCompleted ? completedLabel : t('completeLesson')}
      isLoading={isPending}
      onPress={() => mutate(id, { onSuccess: openNextScreen })}
      className="mt-4"
    />
  );
};
