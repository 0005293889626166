import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { showSaveError } from '@/hooks/showSaveError';
import { completeLesson } from '@/hooks/useCourses';
import { usePlayItem } from '@/hooks/usePlayItem';
import { useRecords } from '@/hooks/useRecords';
import playIcon from '@iconify-icons/mdi/play-circle';
import type { Lesson } from '@leeward/domain';

import { CourseArtwork } from '../CourseArtwork';

/** Watching the video completes its lesson. */
export const LessonVideo = ({ lesson: { id, courseId, video } }: { lesson: Lesson }) => {
  const { t } = useTranslation('courses');
  const playItem = usePlayItem();
  const isWatched = useRecords('completion').records.some(({ data }) => data.contentItemId === video?.id);

  useEffect(() => {
    if (isWatched) completeLesson(id).catch(showSaveError);
  }, [isWatched, id]);

  if (!video) return <Notice message={t('video.unavailable')} />;
  return (
    <Card hasPadding={false} onPress={() => playItem(video)}>
      <CourseArtwork courseId={courseId} />
      <View className="flex-row items-center gap-3 px-4 py-3">
        <TitleBlock
          title={t(isWatched ? 'video.watchAgain' : 'video.watch')}
          subtitle={t(
            video.audioLocale && video.audioLocale !== video.locale ? 'video.englishAudio' : 'video.narrated'
          )}
          className="flex-1"
        />
        <Icon icon={playIcon} color="sea" size={48} />
      </View>
    </Card>
  );
};
