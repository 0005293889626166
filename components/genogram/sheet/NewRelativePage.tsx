import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useField } from 'formik';
import {
  createKinship,
  createRelationChoice,
  type GenogramPerson,
  type LinkSuggestion,
  type PersonDetails,
  type RelativeRole,
  suggestLinks
} from '@leeward/domain';

import { getPersonName } from '../descriptions';
import type { GenogramEditor } from '../useGenogramEditor';

import { CheckboxRow } from './CheckboxRow';
import { PersonFields } from './PersonFields';
import { PersonForm } from './PersonForm';
import { RelationQualifier } from './RelationQualifier';
import type { RelationValues } from './usePersonDraft';

const getLinkKey = ({ person, choice }: LinkSuggestion): string => `${choice.role}:${person.id}`;

const isLinked = (link: LinkSuggestion, { isLinkedByKey }: RelationValues): boolean =>
  isLinkedByKey[getLinkKey(link)] ?? link.isDefault;

type RelationFieldsProps = {
  defaultRelation: RelationValues;
  listSuggestions: (relation: RelationValues) => LinkSuggestion[];
};

const RelationFields = ({ defaultRelation, listSuggestions }: RelationFieldsProps) => {
  const { t } = useTranslation('genogram');
  const [{ value: relation = defaultRelation }, , { setValue }] = useField<RelationValues | undefined>('relation');
  const suggestions = listSuggestions(relation);
  const setLink = (link: LinkSuggestion, isChecked: boolean) =>
    void setValue({ ...relation, isLinkedByKey: { ...relation.isLinkedByKey, [getLinkKey(link)]: isChecked } });

  return (
    <>
      <RelationQualifier choice={relation.choice} onChange={(choice) => void setValue({ ...relation, choice })} />
      {suggestions.length > 0 && (
        <View>
          {suggestions.map((link) => (
            <CheckboxRow
              key={getLinkKey(link)}
              label={t(`links.${link.choice.role}`, { name: getPersonName(link.person) })}
              isChecked={isLinked(link, relation)}
              onChange={(isChecked) => setLink(link, isChecked)}
            />
          ))}
        </View>
      )}
    </>
  );
};

type Props = { editor: GenogramEditor; anchor: GenogramPerson; role: RelativeRole; onDone: () => void };

export const NewRelativePage = ({ editor: { genogram, addPerson }, anchor, role, onDone }: Props) => {
  const defaultRelation: RelationValues = { choice: createRelationChoice(role), isLinkedByKey: {} };
  const kinship = createKinship(genogram);
  const listSuggestions = ({ choice }: RelationValues) => suggestLinks(kinship, anchor, role, choice.parentType);
  const addRelative = (details: PersonDetails, relation = defaultRelation) => {
    const links = listSuggestions(relation).filter((link) => isLinked(link, relation));
    return addPerson(details, { anchor, choice: relation.choice, links });
  };

  return (
    <PersonForm formKey={`new:${role}:${anchor.id}`} initialDetails={{}} onSave={addRelative} onDone={onDone}>
      <PersonFields genogram={genogram}>
        <RelationFields defaultRelation={defaultRelation} listSuggestions={listSuggestions} />
      </PersonFields>
    </PersonForm>
  );
};
