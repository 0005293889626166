import { useEffect, useEffectEvent } from 'react';
import { useCourses, useLessonActivities } from '@/hooks/useCourses';
import { useIsPremium } from '@/hooks/useEntitlement';
import { useGoBack } from '@/hooks/useGoBack';
import { useRouteParams } from '@/hooks/useRouteParams';
import { getCourseProgress } from '@leeward/domain';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';

/** Opens what the user asked for as soon as premium is active. Returns the course that they asked for, if any. */
export const usePaywallDestination = () => {
  const { courseId, lessonId } = useRouteParams<'Paywall'>() ?? {};
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const activities = useLessonActivities();
  const course = useCourses().data?.find(({ id }) => id === courseId);

  const openDestination = useEffectEvent(() => {
    if (!courseId) return goBack();
    const targetLessonId = lessonId ?? (course && getCourseProgress(course, activities).nextLesson?.id);
    navigation.dispatch(StackActions.replace('Course', { courseId }));
    if (targetLessonId) navigation.navigate('Lesson', { lessonId: targetLessonId });
  });

  useEffect(() => {
    if (isPremium && isFocused) openDestination();
  }, [isPremium, isFocused]);

  return course;
};
