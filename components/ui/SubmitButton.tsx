import { useFormikContext } from 'formik';

import { Button } from './Button';
import { ErrorNotice } from './Notice';

type Props = { label: string; mutation: { error: unknown; isPending: boolean } };

/** Submits the enclosing Formik form, and shows the progress and the error of its mutation. */
export const SubmitButton = ({ label, mutation }: Props) => {
  const { submitForm } = useFormikContext();
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button label={label} isLoading={mutation.isPending} onPress={submitForm} />
    </>
  );
};
