import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useLessonActivities } from '@/hooks/useCourses';
import { useIsPremium } from '@/hooks/useEntitlement';
import { type Course, getCourseProgress } from '@leeward/domain';

/** The length of a course, or the user's progress once a lesson is completed. */
export const CourseStatus = ({ course }: { course: Course }) => {
  const { t } = useTranslation(['courses', 'common']);
  const isPremium = useIsPremium();
  const { completedCount } = getCourseProgress(course, useLessonActivities());
  const lessonCount = course.lessons.length;
  const durationMin = course.lessons.reduce((total, lesson) => total + lesson.durationMin, 0);

  return (
    <View className="mt-1 gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="smallStrong" color={completedCount > 0 ? 'sea' : 'mist'}>
          {completedCount > 0
            ? t('progress', { completedCount, count: lessonCount })
            : t('length', { count: lessonCount, durationMin })}
        </Text>
        {!isPremium && <Tag isCompact color="lamp" label={t('common:premium')} />}
      </View>
      {completedCount > 0 && <ProgressBar label={t('courseProgress')} progress={completedCount / lessonCount} />}
    </View>
  );
};
