import { useRef } from 'react';
import type { TextInput } from 'react-native';

/** Returns a ref for one field, and the props that make the previous field's return key focus it. */
export const useNextField = () => {
  const fieldRef = useRef<TextInput>(null);
  const previousFieldProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => fieldRef.current?.focus()
  } as const;
  return [fieldRef, previousFieldProps] as const;
};
