import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { PageHeading } from '@/components/ui/PageHeading';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useLessonActivities } from '@/hooks/useCourses';
import { type Course, getCourseProgress } from '@leeward/domain';

import { CourseArtwork } from './CourseArtwork';
import { CourseStatus } from './CourseStatus';
import { LessonList } from './LessonList';
import { NextLessonButton } from './NextLessonButton';

export const CourseOverview = ({ course }: { course: Course }) => {
  const { t } = useTranslation('courses');
  const { nextLesson, lastActiveAt } = getCourseProgress(course, useLessonActivities());
  const footer = nextLesson && (
    <NextLessonButton
      lesson={nextLesson}
      lessonNumber={course.lessons.indexOf(nextLesson) + 1}
      isCourseStarted={lastActiveAt !== null}
    />
  );

  return (
    <Screen title={t('course')} footer={footer}>
      <Card hasPadding={false}>
        <CourseArtwork courseId={course.id} />
      </Card>
      <View className="gap-1.5">
        <PageHeading title={course.title} subtitle={course.description} />
        <CourseStatus course={course} />
      </View>
      {!nextLesson && <RowCard tint="sea" title={t('finished.title')} subtitle={t('finished.message')} />}
      <Section title={t('lessons')}>
        <Card hasPadding={false}>
          {/* Moves the first row's divider outside the card, which clips it. */}
          <View className="-mt-px">
            <LessonList lessons={course.lessons} />
          </View>
        </Card>
      </Section>
    </Screen>
  );
};
