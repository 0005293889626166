import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import closeIcon from '@iconify-icons/mdi/close';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

// The library's own handle and background announce themselves as sliders, in English.
const SheetHandle = () => <View className="my-2 h-1 w-10 self-center rounded-full bg-outline" />;
const SheetBackground = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-[28px] border border-b-0 border-line bg-night" />
);

type Props = { isOpen: boolean; title: string; onClose: () => void; children: ReactNode };

export const Sheet = ({ isOpen, title, onClose, children }: Props) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} className="absolute inset-0 bg-black/60" />
      <View pointerEvents="box-none" className="w-full max-w-content flex-1 self-center">
        <BottomSheet
          enablePanDownToClose
          // A content pan would compete with sliders and text selection.
          enableContentPanningGesture={false}
          topInset={insets.top + 16}
          onClose={onClose}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
              <View className="-mr-2 flex-row items-center">
                <Text role="heading" aria-level={2} variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon={closeIcon} color="mist" label={t('actions.close')} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
};
