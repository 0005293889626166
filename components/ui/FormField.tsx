import { useField, useFormikContext } from 'formik';
import { translateErrorCode } from '@/utils/errorMessages';
import { useIsMutating } from '@tanstack/react-query';

import { TextField, type TextFieldProps } from './TextField';

export type FormFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'errorMessage'> & { name: string };

/** A `TextField` bound to the enclosing Formik form, whose validation messages are error codes. The "go" key submits. */
export const FormField = ({ name, ...props }: FormFieldProps) => {
  const [{ value }, { error, touched }, { setValue }] = useField<string>(name);
  const { submitForm } = useFormikContext();
  const isRequestPending = useIsMutating() > 0;
  // Only a submit marks fields as touched: an error that appears on blur moves the button under the user's thumb.
  const errorMessage = touched && error ? translateErrorCode(error) : undefined;
  return (
    <TextField
      value={value}
      onChangeText={(text) => void setValue(text)}
      errorMessage={errorMessage}
      onSubmitEditing={props.enterKeyHint === 'go' && !isRequestPending ? submitForm : undefined}
      {...props}
    />
  );
};
