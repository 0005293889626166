import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useField } from 'formik';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import plusIcon from '@iconify-icons/mdi/plus';
import { type Genogram, listHighlights, parseTraits } from '@leeward/domain';

const MAX_SUGGESTION_COUNT = 6;

/** Suggests the traits that others in the family have, so that one trait is not entered under two names. */
export const TraitsField = ({ genogram }: { genogram: Genogram }) => {
  const { t } = useTranslation('genogram');
  const [{ value }, , { setValue }] = useField<string>('traits');
  const familyTraits = useMemo(
    () => listHighlights(genogram.people).flatMap((highlight) => (highlight.type === 'trait' ? highlight.trait : [])),
    [genogram]
  );
  const ownTraits = parseTraits(value);
  const suggestions = parseTraits([value, ...familyTraits, t('form.traitSuggestions')].join()).slice(
    ownTraits.length,
    ownTraits.length + MAX_SUGGESTION_COUNT
  );

  return (
    <View className="gap-1">
      <FormField name="traits" label={t('form.traits')} hint={t('form.traitsHint')} />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map((trait) => (
          <Chip
            key={trait}
            icon={plusIcon}
            label={trait}
            onPress={() => void setValue([...ownTraits, trait].join(', '))}
          />
        ))}
      </View>
    </View>
  );
};
