import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { createId } from '@/utils/createId';
import {
  type Connection,
  type ConnectionRole,
  createRelationChoice,
  createRelationData,
  createRelationEdit,
  EMOTIONAL_KINDS,
  type GenogramPerson,
  type GenogramRelationData,
  RELATIVE_ROLES
} from '@leeward/domain';
import { useMutation } from '@tanstack/react-query';

import { getPersonName } from '../descriptions';
import type { GenogramEditor } from '../useGenogramEditor';

import { ChoiceChips } from './ChoiceChips';
import { RelationQualifier } from './RelationQualifier';

type Props = {
  editor: GenogramEditor;
  person: GenogramPerson;
  otherPerson: GenogramPerson;
  /** Undefined for a new relation. */
  connection: Connection | undefined;
  onDone: () => void;
};

export const RelationPage = ({ editor, person, otherPerson, connection, onDone }: Props) => {
  const { t } = useTranslation(['genogram', 'common']);
  const [choice, setChoice] = useState(connection && createRelationChoice(connection.role, connection.relation));
  const save = useMutation({
    mutationFn: (data: GenogramRelationData | null) =>
      editor.applyEdit(createRelationEdit(editor.genogram, connection?.relation.id ?? createId(), data)),
    onSuccess: onDone
  });
  const roleChipProps = {
    value: choice?.role,
    getOptionLabel: (role: ConnectionRole) => t(`roles.${role}`),
    onChange: (role: ConnectionRole) => {
      save.reset();
      setChoice(createRelationChoice(role, connection?.relation));
    }
  };

  return (
    <>
      <ChoiceChips label={t('relation.bond')} options={EMOTIONAL_KINDS} {...roleChipProps} />
      <ChoiceChips
        label={t('relation.family', { name: getPersonName(person), otherName: getPersonName(otherPerson) })}
        options={RELATIVE_ROLES}
        {...roleChipProps}
      />
      {choice && <RelationQualifier choice={choice} onChange={setChoice} />}
      <ErrorNotice error={save.error} />
      <Button
        label={t('common:actions.save')}
        isDisabled={!choice}
        isLoading={save.isPending}
        onPress={() => choice && save.mutate(createRelationData(person.id, otherPerson.id, choice))}
      />
      {connection && (
        <Button
          variant="dangerText"
          label={t('relation.remove')}
          isDisabled={save.isPending}
          onPress={() => save.mutate(null)}
        />
      )}
    </>
  );
};
