import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { useCourses } from '@/hooks/useCourses';
import { useIsPremium } from '@/hooks/useEntitlement';
import { useRouteParams } from '@/hooks/useRouteParams';

import { LessonContent } from './lesson/LessonContent';
import { LockedLesson } from './lesson/LockedLesson';

export const LessonScreen = () => {
  const { t } = useTranslation('courses');
  const { lessonId } = useRouteParams<'Lesson'>();
  const isPremium = useIsPremium();
  const course = useCourses().data?.find(({ lessonIds }) => lessonIds.includes(lessonId));

  return (
    <Screen title={course?.title ?? t('title')} isScrollable={false}>
      {isPremium ? (
        <LessonContent key={lessonId} lessonId={lessonId} courseLessonIds={course?.lessonIds} />
      ) : (
        <LockedLesson lessonId={lessonId} />
      )}
    </Screen>
  );
};
