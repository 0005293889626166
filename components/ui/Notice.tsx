import { View } from 'react-native';
import { applyOpacity } from '@/constants/tokens';
import { getErrorMessage } from '@/utils/errorMessages';
import alertIcon from '@iconify-icons/mdi/alert-circle-outline';
import informationIcon from '@iconify-icons/mdi/information-outline';

import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string; isError?: boolean; icon?: IconData };

export const Notice = ({ message, isError, icon = isError ? alertIcon : informationIcon }: Props) => {
  const color = isError ? 'danger' : 'mist';

  useAnnouncement(isError ? message : undefined);

  return (
    <View className="flex-row gap-2.5 rounded-control p-3" style={{ backgroundColor: applyOpacity(color, 0.1) }}>
      <Icon icon={icon} size={20} color={color} />
      <Text role={isError ? 'alert' : undefined} variant="small" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
};

/** Renders nothing while `error` is null. */
export const ErrorNotice = ({ error }: { error: unknown }) =>
  error ? <Notice isError message={getErrorMessage(error)} /> : null;
