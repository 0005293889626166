import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/hooks/useGoBack';
import chevronLeftIcon from '@iconify-icons/mdi/chevron-left';

import { IconButton } from './IconButton';

export const BackButton = ({ onPress }: { onPress?: () => void }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <IconButton icon={chevronLeftIcon} size={28} label={t('actions.back')} onPress={onPress ?? goBack} />;
};
