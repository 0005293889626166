import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsPremium } from '@/hooks/useEntitlement';
import chevronDownIcon from '@iconify-icons/mdi/chevron-down';
import chevronUpIcon from '@iconify-icons/mdi/chevron-up';
import type { Course } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { CourseArtwork } from './CourseArtwork';
import { CourseStatus } from './CourseStatus';
import { LessonList } from './LessonList';

type Props = { course: Course };

const CollapsibleOutline = ({ course }: Props) => {
  const { t } = useTranslation('courses');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        accessibilityHint={course.title}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-2 border-t border-line px-4 py-2 active:bg-raised"
      >
        <Text variant="smallStrong" color="sea" className="flex-1">
          {t('outline')}
        </Text>
        <Icon icon={isExpanded ? chevronUpIcon : chevronDownIcon} color="sea" size={20} />
      </Pressable>
      {isExpanded && <LessonList lessons={course.lessons} />}
    </>
  );
};

export const CourseCard = ({ course }: Props) => {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return (
    <Card hasPadding={false}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate(isPremium ? 'Course' : 'Paywall', { courseId: course.id })}
        className="active:opacity-70"
      >
        <CourseArtwork courseId={course.id} />
        <View className="gap-1 p-4">
          <Text variant="heading">{course.title}</Text>
          <Text variant="small">{course.description}</Text>
          <CourseStatus course={course} />
        </View>
      </Pressable>
      {!isPremium && <CollapsibleOutline course={course} />}
    </Card>
  );
};
