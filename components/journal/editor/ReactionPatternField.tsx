import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
import { useField } from 'formik';
import { createCheckableProps } from '@/components/ui/createCheckableProps';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { applyOpacity, COLORS } from '@/constants/tokens';
import checkIcon from '@iconify-icons/mdi/check';
import { type Pattern, PATTERNS } from '@leeward/domain';

/** A second press on the selected pattern clears it. */
export const ReactionPatternField = () => {
  const { t } = useTranslation(['journal', 'common']);
  const [{ value }, , { setValue }] = useField<Pattern | null>('reactionPattern');
  const isLargeText = useIsLargeText();

  return (
    <View className="gap-1.5">
      <Text variant="strong">{t('fields.reactionPattern')}</Text>
      <View role="radiogroup" aria-label={t('fields.reactionPattern')} className="flex-row flex-wrap gap-2">
        {PATTERNS.map((pattern) => {
          const isSelected = pattern === value;
          return (
            <Pressable
              key={pattern}
              {...createCheckableProps('radio', isSelected, () => void setValue(isSelected ? null : pattern))}
              className={clsx(
                'grow rounded-control border border-line bg-surface px-3.5 py-2 active:opacity-70',
                isLargeText ? 'w-full' : 'basis-[40%]'
              )}
              style={isSelected && { backgroundColor: applyOpacity(pattern, 0.14), borderColor: COLORS[pattern] }}
            >
              <View className="flex-row items-center justify-between">
                <Text variant="strong" color={pattern}>
                  {t(`common:patterns.${pattern}`)}
                </Text>
                {isSelected && <Icon icon={checkIcon} color={pattern} size={18} />}
              </View>
              <Text variant="small">{t(`patternHints.${pattern}`)}</Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
};
