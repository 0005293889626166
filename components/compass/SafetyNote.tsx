import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import shieldIcon from '@iconify-icons/mdi/shield-outline';
import { useNavigation } from '@react-navigation/native';

export const SafetyNote = () => {
  const { t } = useTranslation('compass');
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={shieldIcon}
        title={t('safety.title')}
        subtitle={t('safety.text')}
        onPress={() => navigation.navigate('Help')}
      />
    </ListGroup>
  );
};
