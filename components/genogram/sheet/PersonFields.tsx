import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormikContext } from 'formik';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import expandIcon from '@iconify-icons/mdi/chevron-down';
import {
  DEFAULT_TEXT_LIMIT,
  GENDERS,
  type Genogram,
  PATTERNS,
  PERSON_NAME_LIMIT,
  type PersonFormValues
} from '@leeward/domain';

import { CheckboxRow } from './CheckboxRow';
import { ChoiceChips } from './ChoiceChips';
import { TraitsField } from './TraitsField';

type Props = {
  genogram: Genogram;
  isInitiallyExpanded?: boolean;
  /** Shown after the basic fields. */
  children?: ReactNode;
};

export const PersonFields = ({ genogram, isInitiallyExpanded = false, children }: Props) => {
  const { t } = useTranslation(['genogram', 'common']);
  const { values, setFieldValue } = useFormikContext<PersonFormValues>();
  const hasDetails = values.isDeceased || values.stressPattern !== null || values.traits + values.notes !== '';
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded || hasDetails);

  return (
    <>
      <FormField
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxCodePoints={PERSON_NAME_LIMIT}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <ChoiceChips
        label={t('form.gender')}
        options={[...GENDERS, null]}
        value={values.gender}
        getOptionLabel={(gender) => t(`genders.${gender ?? 'unknown'}`)}
        onChange={(gender) => void setFieldValue('gender', gender)}
      />
      <FormField name="birthYear" label={t('form.birthYear')} placeholder={t('form.optional')} inputMode="numeric" />
      {children}
      {isExpanded ? (
        <>
          <View>
            <CheckboxRow
              label={t('form.isSelf')}
              isChecked={values.isSelf}
              onChange={(isSelf) => void setFieldValue('isSelf', isSelf)}
            />
            <CheckboxRow
              label={t('form.isDeceased')}
              isChecked={values.isDeceased}
              onChange={(isDeceased) => void setFieldValue('isDeceased', isDeceased)}
            />
          </View>
          {values.isDeceased && (
            <FormField
              name="deathYear"
              label={t('form.deathYear')}
              placeholder={t('form.optional')}
              inputMode="numeric"
            />
          )}
          <ChoiceChips
            label={t('form.stressPattern')}
            options={[...PATTERNS, null]}
            value={values.stressPattern}
            getOptionLabel={(pattern) => t(pattern ? `common:patterns.${pattern}` : 'form.noPattern')}
            onChange={(pattern) => void setFieldValue('stressPattern', pattern)}
          />
          <TraitsField genogram={genogram} />
          <FormField
            name="notes"
            label={t('form.notes')}
            placeholder={t('form.notesPlaceholder')}
            multiline
            maxCodePoints={DEFAULT_TEXT_LIMIT}
          />
        </>
      ) : (
        <Button variant="text" isCompact icon={expandIcon} label={t('form.more')} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
};
