import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type TextInputProps } from 'react-native';
import { useField } from 'formik';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import plusIcon from '@iconify-icons/mdi/plus-circle-outline';
import { JOURNAL_TEXT_LIMITS, type JournalTextField } from '@leeward/domain';

type Props = { name: JournalTextField };

export const EntryTextField = ({ name, ...inputProps }: Props & Pick<TextInputProps, 'autoFocus' | 'onFocus'>) => {
  const { t } = useTranslation('journal');
  return (
    <FormField
      multiline
      name={name}
      label={t(`fields.${name}`)}
      placeholder={t(`placeholders.${name}`)}
      maxCodePoints={JOURNAL_TEXT_LIMITS[name]}
      {...inputProps}
    />
  );
};

/** One line until it is opened or has text, so that a new entry does not look like a long form. */
export const OptionalEntryTextField = ({ name }: Props) => {
  const { t } = useTranslation('journal');
  const [{ value }] = useField<string>(name);
  const [isOpen, setIsOpen] = useState(false);
  const openField = () => setIsOpen(true);

  // Focus opens it too, so that the field stays when its text is erased.
  if (isOpen || value !== '') return <EntryTextField name={name} autoFocus={isOpen} onFocus={openField} />;
  return (
    <Pressable
      role="button"
      aria-expanded={false}
      onPress={openField}
      className="-my-2 min-h-touch flex-row items-center gap-2.5 active:opacity-70"
    >
      <Icon icon={plusIcon} color="sea" size={22} />
      <Text variant="strong" className="flex-1">
        {t(`fields.${name}`)}
      </Text>
    </Pressable>
  );
};
