import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLessonActivities } from '@/hooks/useCourses';
import arrowIcon from '@iconify-icons/mdi/arrow-right-circle';
import { type Course, findLessonToContinue } from '@leeward/domain';

import { useOpenLesson } from './useOpenLesson';

export const ContinueCard = ({ courses }: { courses: Course[] }) => {
  const { t } = useTranslation(['courses', 'common']);
  const openLesson = useOpenLesson();
  const lesson = findLessonToContinue(courses, useLessonActivities());
  if (!lesson) return null;

  return (
    <Card tint="sea" onPress={() => openLesson(lesson)} className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="overline" color="sea">
          {t('common:actions.continue')}
        </Text>
        <Text variant="strong">{lesson.title}</Text>
        <Text variant="small">
          {t(`kinds.${lesson.kind}`)} · {t('common:minutes', { count: lesson.durationMin })}
        </Text>
      </View>
      <Icon icon={arrowIcon} color="sea" size={32} />
    </Card>
  );
};
