import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { createDeletePersonEdit, createKinship, type GenogramPerson } from '@leeward/domain';
import { useMutation } from '@tanstack/react-query';

import type { GenogramEditor } from '../useGenogramEditor';

import { usePersonDraft } from './usePersonDraft';

type Props = { editor: GenogramEditor; person: GenogramPerson };

export const DeletePersonPage = ({ editor: { genogram, applyEdit }, person }: Props) => {
  const { t } = useTranslation(['genogram', 'common']);
  const { clearDraft } = usePersonDraft(person.id);
  const deletion = useMutation({
    mutationFn: async () => {
      await clearDraft();
      await applyEdit(createDeletePersonEdit(genogram, person.id));
    }
  });
  return (
    <>
      <Text color="mist">
        {t('deletion.message', { count: createKinship(genogram).getConnections(person).length })}
      </Text>
      <ErrorNotice error={deletion.error} />
      <Button
        variant="danger"
        label={t('common:actions.delete')}
        isLoading={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );
};
