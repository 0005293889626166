import { useTranslation } from 'react-i18next';
import { MessageCard } from '@/components/ui/MessageCard';
import bookOffIcon from '@iconify-icons/mdi/book-off-outline';
import { StackActions, useNavigation } from '@react-navigation/native';

export const WithdrawnCard = () => {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  return (
    <MessageCard
      icon={bookOffIcon}
      color="mist"
      title={t('withdrawn.title')}
      message={t('withdrawn.message')}
      action={{ label: t('allCourses'), onPress: () => navigation.dispatch(StackActions.popTo('Courses')) }}
    />
  );
};
