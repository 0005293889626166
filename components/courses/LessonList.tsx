import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useLessonActivities } from '@/hooks/useCourses';
import { useIsPremium } from '@/hooks/useEntitlement';
import bookIcon from '@iconify-icons/mdi/book-open-page-variant-outline';
import checkIcon from '@iconify-icons/mdi/check';
import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import lockIcon from '@iconify-icons/mdi/lock-outline';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import playIcon from '@iconify-icons/mdi/play';
import type { LessonOutline } from '@leeward/domain';

import { useOpenLesson } from './useOpenLesson';

const KIND_ICONS = { video: playIcon, text: bookIcon, exercise: pencilIcon };

/** Rows for the inside of a card. */
export const LessonList = ({ lessons }: { lessons: LessonOutline[] }) => {
  const { t } = useTranslation(['courses', 'common']);
  const isPremium = useIsPremium();
  const activities = useLessonActivities();
  const openLesson = useOpenLesson();
  const isLargeText = useIsLargeText();

  return lessons.map((lesson) => {
    const isCompleted = activities.get(lesson.id)?.isCompleted;
    return (
      <Pressable
        key={lesson.id}
        role="button"
        accessibilityHint={isPremium ? undefined : t('locked.title')}
        onPress={() => openLesson(lesson)}
        className="flex-row items-center gap-3 border-t border-line px-4 py-3 active:bg-raised"
      >
        {!isLargeText && (
          <IconBadge
            icon={isCompleted ? checkIcon : KIND_ICONS[lesson.kind]}
            color={isCompleted ? 'sea' : 'mist'}
            size={36}
          />
        )}
        <View className="flex-1">
          <Text variant="strong">{lesson.title}</Text>
          <Text variant="small">{lesson.summary}</Text>
          <Text variant="caption" color={isCompleted ? 'sea' : 'mist'} className="mt-0.5">
            {t(`kinds.${lesson.kind}`)} ·{' '}
            {isCompleted ? t('completed') : t('common:minutes', { count: lesson.durationMin })}
          </Text>
        </View>
        <Icon icon={isPremium ? chevronRightIcon : lockIcon} color="mist" size={20} />
      </Pressable>
    );
  });
};
