import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createKinship,
  createRelationChoice,
  type GenogramPerson,
  type LinkSuggestion,
  type RelativeRole,
  suggestLinks
} from '@leeward/domain';

import { getPersonName } from '../descriptions';
import type { GenogramEditor } from '../useGenogramEditor';

import { CheckboxRow } from './CheckboxRow';
import { PersonFields } from './PersonFields';
import { PersonForm } from './PersonForm';
import { RelationQualifier } from './RelationQualifier';

const getLinkKey = ({ person, choice }: LinkSuggestion): string => `${choice.role}:${person.id}`;

type Props = { editor: GenogramEditor; anchor: GenogramPerson; role: RelativeRole; onDone: () => void };

export const NewRelativePage = ({ editor: { genogram, addPerson }, anchor, role, onDone }: Props) => {
  const { t } = useTranslation('genogram');
  const [choice, setChoice] = useState(createRelationChoice(role));
  const [isLinkedByKey, setIsLinkedByKey] = useState<Record<string, boolean>>({});
  const suggestions = suggestLinks(createKinship(genogram), anchor, role, choice.parentType);
  const isLinked = (link: LinkSuggestion) => isLinkedByKey[getLinkKey(link)] ?? link.isDefault;

  return (
    <PersonForm
      formKey={`new:${role}:${anchor.id}`}
      initialDetails={{}}
      onSave={(details) => addPerson(details, { anchor, choice, links: suggestions.filter(isLinked) })}
      onDone={onDone}
    >
      <PersonFields genogram={genogram}>
        <RelationQualifier choice={choice} onChange={setChoice} />
        {suggestions.length > 0 && (
          <View>
            {suggestions.map((link) => (
              <CheckboxRow
                key={getLinkKey(link)}
                label={t(`links.${link.choice.role}`, { name: getPersonName(link.person) })}
                isChecked={isLinked(link)}
                onChange={(isChecked) => setIsLinkedByKey({ ...isLinkedByKey, [getLinkKey(link)]: isChecked })}
              />
            ))}
          </View>
        )}
      </PersonFields>
    </PersonForm>
  );
};
