import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { showSaveError } from '@/hooks/showSaveError';
import tidyIcon from '@iconify-icons/mdi/auto-fix';
import redoIcon from '@iconify-icons/mdi/redo-variant';
import undoIcon from '@iconify-icons/mdi/undo-variant';

import type { GenogramEditor } from './useGenogramEditor';

const GROUP_CLASSES = 'flex-row rounded-control bg-raised';
const HISTORY_BUTTONS = [
  { direction: 'undo', icon: undoIcon },
  { direction: 'redo', icon: redoIcon }
] as const;

type Props = { editor: GenogramEditor; onTidied?: () => void; children: ReactNode };

export const EditToolbar = ({ editor: { history, stepHistory, tidyLayout }, onTidied, children }: Props) => {
  const { t } = useTranslation('genogram');
  const isLargeText = useIsLargeText();
  const tidyProps = { label: t('toolbar.tidy'), onPress: () => void tidyLayout().then(onTidied, showSaveError) };
  return (
    <View pointerEvents="box-none" className="flex-row items-end justify-between gap-2">
      <View className={GROUP_CLASSES}>
        {HISTORY_BUTTONS.map(({ direction, icon }) => (
          <IconButton
            key={direction}
            icon={icon}
            label={t(`toolbar.${direction}`)}
            isDisabled={history[direction].length === 0}
            onPress={() => void stepHistory(direction)}
          />
        ))}
      </View>
      {isLargeText ? (
        <View className={GROUP_CLASSES}>
          <IconButton icon={tidyIcon} {...tidyProps} />
        </View>
      ) : (
        <Button variant="secondary" isCompact className="shrink" {...tidyProps} />
      )}
      <View className={GROUP_CLASSES}>{children}</View>
    </View>
  );
};
