import { useTranslation } from 'react-i18next';
import { useField } from 'formik';
import { Button } from '@/components/ui/Button';
import plusIcon from '@iconify-icons/mdi/plus';
import { MAX_SAFETY_CONTACT_COUNT, type SafetyContact, type SafetyContactStep } from '@leeward/domain';

import { ContactFields } from './ContactFields';

export const ContactListField = ({ step }: { step: SafetyContactStep }) => {
  const { t } = useTranslation('help');
  const [{ value: contacts }, , { setValue }] = useField<SafetyContact[]>(step);

  const addContact = () => void setValue([...contacts, { name: '', phone: '' }]);
  const removeContact = (removedIndex: number) => void setValue(contacts.filter((_, index) => index !== removedIndex));

  return (
    <>
      {contacts.map((contact, index) => (
        <ContactFields
          key={index}
          path={`${step}[${index}]`}
          title={t(`plan.steps.${step}.contact`, { position: index + 1 })}
          contact={contact}
          onRemove={() => removeContact(index)}
        />
      ))}
      {contacts.length < MAX_SAFETY_CONTACT_COUNT && (
        <Button
          variant="secondary"
          isCompact
          icon={plusIcon}
          label={t(`plan.steps.${step}.add`)}
          onPress={addContact}
        />
      )}
    </>
  );
};
