import { useTranslation } from 'react-i18next';
import { PARENT_TYPES, PARTNERSHIP_STATUSES, type RelationChoice } from '@leeward/domain';

import { ChoiceChips } from './ChoiceChips';

type Props<Choice> = { choice: Choice; onChange: (choice: Choice) => void };

/** The parent type or the partnership status, for the roles that have one. */
export const RelationQualifier = <Choice extends RelationChoice>({ choice, onChange }: Props<Choice>) => {
  const { t } = useTranslation('genogram');
  if (choice.role === 'partner') {
    return (
      <ChoiceChips
        label={t('relation.partnershipStatus')}
        options={PARTNERSHIP_STATUSES}
        value={choice.partnershipStatus}
        getOptionLabel={(status) => t(`legend.${status}`)}
        onChange={(partnershipStatus) => onChange({ ...choice, partnershipStatus })}
      />
    );
  }
  if (choice.role !== 'parent' && choice.role !== 'child') return null;
  return (
    <ChoiceChips
      label={t('relation.parentType')}
      options={PARENT_TYPES}
      value={choice.parentType}
      getOptionLabel={(parentType) => t(`parentTypes.${parentType}`)}
      onChange={(parentType) => onChange({ ...choice, parentType })}
    />
  );
};
