import { type TextInputProps, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { clsx } from 'clsx';

import { Text } from './Text';

type Props = Pick<TextInputProps, 'keyboardType' | 'autoComplete' | 'autoFocus' | 'onSubmitEditing'> & {
  label: string;
  length: number;
  value: string;
  /** Receives the raw text, which the caller normalizes: a pasted code may contain spaces. */
  onChangeText: (text: string) => void;
};

/** The input's text is invisible and hard to select, so a whole code that is pasted after `value` replaces it. */
const removeReplacedCode = (text: string, value: string, length: number) =>
  text.startsWith(value) && text.length >= value.length + length ? text.slice(value.length) : text;

export const CodeInput = ({ label, length, value, onChangeText, ...inputProps }: Props) => (
  <CodeField
    aria-label={label}
    cellCount={length}
    value={value}
    onChangeText={(text) => onChangeText(removeReplacedCode(text, value, length))}
    // The library's default is `cellCount`, which would truncate a pasted code before it is normalized.
    maxLength={undefined}
    autoCapitalize="characters"
    keyboardAppearance="dark"
    rootStyle={{ gap: 8 }}
    // The cells display the code, so the input that overlays them must not draw it too.
    textInputStyle={{ color: 'transparent' }}
    renderCell={({ index, symbol, isFocused }) => (
      <View
        key={index}
        aria-hidden
        className={clsx(
          'min-h-14 flex-1 items-center justify-center rounded-control border bg-surface',
          isFocused ? 'border-sea' : 'border-outline'
        )}
      >
        <Text variant="heading">{symbol}</Text>
      </View>
    )}
    {...inputProps}
  />
);
