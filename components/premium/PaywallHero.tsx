import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CourseArtwork } from '@/components/courses/CourseArtwork';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PageHeading } from '@/components/ui/PageHeading';
import { Text } from '@/components/ui/Text';
import bookIcon from '@iconify-icons/mdi/book-open-page-variant-outline';
import headphonesIcon from '@iconify-icons/mdi/headphones';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import type { Course } from '@leeward/domain';

// In a shorter window the artwork would push the plans and the buy button out of view.
const MIN_WINDOW_HEIGHT_FOR_ARTWORK = 700;

const BENEFITS = [
  { key: 'courses', icon: bookIcon },
  { key: 'exercises', icon: pencilIcon },
  { key: 'library', icon: headphonesIcon }
] as const;

export const PaywallHero = ({ course }: { course?: Course }) => {
  const { t } = useTranslation('premium');
  const hasRoomForArtwork = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ARTWORK;
  return (
    <>
      {hasRoomForArtwork && (
        <Card hasPadding={false}>
          <CourseArtwork courseId={course?.id} />
        </Card>
      )}
      <PageHeading
        title={t('headline')}
        subtitle={course ? t('unlockCourse', { title: course.title }) : t('unlockEverything')}
      />
      <View className="gap-2.5 py-1">
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3">
            <Icon icon={icon} color="lamp" size={22} />
            <Text variant="small" color="ink" className="flex-1">
              {t(`benefits.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
};
