import { useUser } from '@/hooks/useSession';

import type { GenogramEditor } from '../useGenogramEditor';

import { PersonFields } from './PersonFields';
import { PersonForm } from './PersonForm';

type Props = { editor: GenogramEditor; onDone: () => void };

/** Adds a person with no relations. The first person is the user. */
export const NewPersonPage = ({ editor: { genogram, addPerson }, onDone }: Props) => {
  const user = useUser();
  const initialDetails = genogram.people.length === 0 ? { name: user?.displayName, isSelf: true } : {};
  return (
    <PersonForm formKey="new" initialDetails={initialDetails} onSave={(details) => addPerson(details)} onDone={onDone}>
      <PersonFields genogram={genogram} />
    </PersonForm>
  );
};
