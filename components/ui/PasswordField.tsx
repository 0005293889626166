import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import eyeOffIcon from '@iconify-icons/mdi/eye-off-outline';
import eyeIcon from '@iconify-icons/mdi/eye-outline';

import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';

export const PasswordField = ({ isNewPassword, ...props }: FormFieldProps & { isNewPassword?: boolean }) => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? eyeOffIcon : eyeIcon}
          color="mist"
          label={t(isVisible ? 'actions.hidePassword' : 'actions.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};
