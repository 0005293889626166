import { useTranslation } from 'react-i18next';
import { AbuseHelpCard } from '@/components/help/AbuseHelpCard';
import { MessageCard } from '@/components/ui/MessageCard';
import { PageHeading } from '@/components/ui/PageHeading';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useCourses } from '@/hooks/useCourses';
import bookIcon from '@iconify-icons/mdi/book-open-page-variant-outline';

import { ContinueCard } from './ContinueCard';
import { CourseCard } from './CourseCard';

export const CoursesScreen = () => {
  const { t } = useTranslation('courses');
  const query = useCourses();
  const courses = query.data;

  return (
    <Screen title={t('title')}>
      <PageHeading title={t('heading')} />
      {courses ? <ContinueCard courses={courses} /> : <QueryFallback query={query} />}
      {courses?.map((course) => (
        <CourseCard key={course.id} course={course} />
      ))}
      {courses?.length === 0 && <MessageCard icon={bookIcon} title={t('empty.title')} message={t('empty.message')} />}
      <AbuseHelpCard />
    </Screen>
  );
};
