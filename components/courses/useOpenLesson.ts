import { useLessonActivities } from '@/hooks/useCourses';
import { useIsPremium } from '@/hooks/useEntitlement';
import type { LessonOutline } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a lesson, or the paywall in front of it. */
export const useOpenLesson = () => {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const activities = useLessonActivities();

  return ({ id: lessonId, courseId, kind }: LessonOutline) => {
    // The user's own answers stay readable after the subscription ends.
    const mayHaveAnswers = kind === 'exercise' && activities.has(lessonId);
    if (isPremium || mayHaveAnswers) navigation.navigate('Lesson', { lessonId });
    else navigation.navigate('Paywall', { courseId, lessonId });
  };
};
