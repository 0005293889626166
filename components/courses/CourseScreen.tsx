import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useCourses } from '@/hooks/useCourses';
import { useRouteParams } from '@/hooks/useRouteParams';

import { CourseOverview } from './CourseOverview';
import { WithdrawnCard } from './WithdrawnCard';

export const CourseScreen = () => {
  const { t } = useTranslation('courses');
  const { courseId } = useRouteParams<'Course'>();
  const query = useCourses();
  const course = query.data?.find(({ id }) => id === courseId);

  if (course) return <CourseOverview course={course} />;
  return (
    <Screen title={t('course')}>
      {query.data && !query.isFetching ? <WithdrawnCard /> : <QueryFallback query={query} />}
    </Screen>
  );
};
