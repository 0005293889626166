import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { clsx } from 'clsx';
import { applyOpacity, COLORS } from '@/constants/tokens';
import { countCodePoints } from '@leeward/domain';

import { Text } from './Text';

const COUNTER_THRESHOLD = 0.9;

// Android draws the highlight in this color as it is. iOS makes it translucent, and uses it for the caret too.
const SELECTION_COLOR = Platform.OS === 'android' ? applyOpacity('sea', 0.35) : COLORS.sea;

export type TextFieldProps = Omit<TextInputProps, 'maxLength'> & {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  /** Shows a counter near the limit. Longer text is kept, so that a paste is never truncated. */
  maxCodePoints?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export const TextField = ({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  maxCodePoints,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const codePointCount = countCodePoints(inputProps.value);
  const validBorderClass = isFocused ? 'border-sea' : 'border-outline';

  return (
    <View className="gap-1.5">
      {!isLabelHidden && <Text variant="strong">{label}</Text>}
      {hint ? <Text variant="small">{hint}</Text> : null}
      <View
        className={clsx(
          'flex-row items-center rounded-control border bg-surface',
          errorMessage ? 'border-danger' : validBorderClass
        )}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          placeholderTextColor={COLORS.mist}
          selectionColor={SELECTION_COLOR}
          selectionHandleColor={COLORS.sea}
          cursorColor={COLORS.sea}
          keyboardAppearance="dark"
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 px-3.5 py-3 font-regular text-[1rem] text-ink web:shadow-none web:outline-none',
            // The maximum height keeps the caret above the keyboard on a small phone.
            inputProps.multiline ? 'max-h-40 min-h-24' : 'min-h-12'
          )}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <Text role="alert" variant="small" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {maxCodePoints !== undefined && codePointCount >= maxCodePoints * COUNTER_THRESHOLD && (
        <Text variant="small" color={codePointCount > maxCodePoints ? 'danger' : 'mist'} className="text-right">
          {t('characterCount', { count: codePointCount, limit: maxCodePoints })}
        </Text>
      )}
    </View>
  );
};
