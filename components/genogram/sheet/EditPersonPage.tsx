import { useState } from 'react';
import { createUpdatePersonEdit, type GenogramPerson } from '@leeward/domain';

import type { GenogramEditor } from '../useGenogramEditor';

import { PersonFields } from './PersonFields';
import { PersonForm } from './PersonForm';

type Props = { editor: GenogramEditor; person: GenogramPerson; onDone: () => void };

export const EditPersonPage = ({ editor: { genogram, applyEdit }, person, onDone }: Props) => {
  const [original] = useState(person);
  return (
    <PersonForm
      formKey={person.id}
      initialDetails={original}
      onSave={(details) => applyEdit(createUpdatePersonEdit(genogram, original, details))}
      onDone={onDone}
    >
      <PersonFields genogram={genogram} isInitiallyExpanded />
    </PersonForm>
  );
};
