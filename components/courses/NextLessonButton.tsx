import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useIsPremium } from '@/hooks/useEntitlement';
import type { LessonOutline } from '@leeward/domain';

import { useOpenLesson } from './useOpenLesson';

type Props = { lesson: LessonOutline; lessonNumber: number; isCourseStarted: boolean };

export const NextLessonButton = ({ lesson, lessonNumber, isCourseStarted }: Props) => {
  const { t } = useTranslation('courses');
  const isPremium = useIsPremium();
  const openLesson = useOpenLesson();
  const subscriberLabel = isCourseStarted ? t('continueWith', { number: lessonNumber }) : t('start');
  return <Button label={isPremium ? subscriberLabel : t('unlock')} onPress={() => openLesson(lesson)} />;
};
