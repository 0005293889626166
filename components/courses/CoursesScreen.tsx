import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCourses } from '@/hooks/useCourses';
import bookIcon from '@iconify-icons/mdi/book-open-page-variant-outline';
import phoneIcon from '@iconify-icons/mdi/phone-outline';
import { useNavigation } from '@react-navigation/native';

import { ContinueCard } from './ContinueCard';
import { CourseCard } from './CourseCard';

export const CoursesScreen = () => {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const query = useCourses();
  const courses = query.data;

  return (
    <Screen title={t('title')}>
      <Text role="heading" aria-level={2} variant="title">
        {t('heading')}
      </Text>
      {courses ? <ContinueCard courses={courses} /> : <QueryFallback query={query} />}
      {courses?.map((course) => (
        <CourseCard key={course.id} course={course} />
      ))}
      {courses?.length === 0 && <MessageCard icon={bookIcon} title={t('empty.title')} message={t('empty.message')} />}
      <ListGroup>
        <ListRow
          icon={phoneIcon}
          title={t('safety.title')}
          subtitle={t('safety.message')}
          onPress={() => navigation.navigate('Help')}
        />
      </ListGroup>
    </Screen>
  );
};
