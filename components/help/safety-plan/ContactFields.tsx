import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import removeIcon from '@iconify-icons/mdi/trash-can-outline';
import { hasContactDetails, type SafetyContact } from '@leeward/domain';

type Props = {
  /** The contact's path in the form, such as "people[0]". */
  path: string;
  title: string;
  contact: SafetyContact;
  onRemove: () => void;
};

export const ContactFields = ({ path, title, contact, onRemove }: Props) => {
  const { t } = useTranslation('help');
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmRemoval = () => {
    setIsConfirming(false);
    onRemove();
  };

  return (
    <Card className="gap-3">
      <View className="-my-3 -mr-3 flex-row items-center">
        <Text variant="overline" className="flex-1">
          {title}
        </Text>
        <IconButton
          icon={removeIcon}
          color="mist"
          size={20}
          label={t('plan.contact.remove', { name: contact.name.trim() || title })}
          onPress={hasContactDetails(contact) ? () => setIsConfirming(true) : onRemove}
        />
      </View>
      <FormField name={`${path}.name`} label={t('plan.contact.name')} autoCapitalize="words" autoComplete="off" />
      <FormField name={`${path}.phone`} label={t('plan.contact.phone')} inputMode="tel" autoComplete="off" />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('plan.contact.removeTitle')}
        message={t('plan.contact.removeMessage')}
        confirmLabel={t('plan.contact.confirmRemove')}
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
};
