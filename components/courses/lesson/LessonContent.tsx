import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PageHeading } from '@/components/ui/PageHeading';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLesson } from '@/hooks/useCourses';
import { getErrorCode } from '@/utils/errorMessages';

import { WithdrawnCard } from '../WithdrawnCard';

import { CompleteLessonButton } from './CompleteLessonButton';
import { ExerciseForm } from './ExerciseForm';
import { LessonMarkdown } from './LessonMarkdown';
import { LessonVideo } from './LessonVideo';
import { ReadingView } from './ReadingView';

/** `courseLessonIds` is undefined until the course list has loaded. */
type Props = { lessonId: string; courseLessonIds: string[] | undefined };

export const LessonContent = ({ lessonId, courseLessonIds }: Props) => {
  const { t } = useTranslation(['courses', 'common']);
  const query = useLesson(lessonId);
  const lesson = query.data;

  if (!lesson) {
    const isWithdrawn = getErrorCode(query.error) === 'not_found';
    return <ScreenScrollView>{isWithdrawn ? <WithdrawnCard /> : <QueryFallback query={query} />}</ScreenScrollView>;
  }

  const lessonIndex = courseLessonIds?.indexOf(lessonId) ?? 0;
  return (
    <ReadingView>
      <View className="mb-1 gap-1.5">
        <Text variant="overline" color="sea">
          {courseLessonIds && `${t('position', { number: lessonIndex + 1, total: courseLessonIds.length })} · `}
          {t('common:minutes', { count: lesson.durationMin })}
        </Text>
        <PageHeading title={lesson.title} subtitle={lesson.summary} />
      </View>
      {lesson.kind === 'video' && <LessonVideo lesson={lesson} />}
      <LessonMarkdown source={lesson.body} />
      {lesson.kind === 'exercise' && <ExerciseForm lesson={lesson} />}
      <CompleteLessonButton lesson={lesson} nextLessonId={courseLessonIds?.[lessonIndex + 1]} />
    </ReadingView>
  );
};
