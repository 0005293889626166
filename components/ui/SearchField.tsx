import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import closeIcon from '@iconify-icons/mdi/close';
import magnifyIcon from '@iconify-icons/mdi/magnify';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = { label: string; value: string; onChangeText: (text: string) => void };

export const SearchField = ({ label, value, onChangeText }: Props) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View className="-mr-1.5 pl-3">
          <Icon icon={magnifyIcon} color="mist" size={20} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon={closeIcon}
            color="mist"
            size={20}
            label={t('actions.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
};
