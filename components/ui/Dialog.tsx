import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Modal as PaperModal } from 'react-native-paper';
import { COLORS, RADII } from '@/constants/tokens';

import { Overlay } from './Overlay';
import { Text } from './Text';

const MAX_WIDTH = 420;
const MAX_WINDOW_FRACTION = 0.86;
const SURFACE_STYLE = { alignSelf: 'center', borderRadius: RADII.card, backgroundColor: COLORS.surface } as const;

type Props = { isOpen: boolean; title: string; onClose: () => void; children: ReactNode };

/** Uses Paper's Modal, because its Dialog names the backdrop in English only. */
export const Dialog = ({ isOpen, title, onClose, children }: Props) => {
  const { t } = useTranslation();
  // In points: on iOS Paper applies a maximum size to an inner view, where a percentage clips the last button.
  const windowSize = useWindowDimensions();
  const width = Math.min(MAX_WIDTH, windowSize.width * MAX_WINDOW_FRACTION);
  const maxHeight = windowSize.height * MAX_WINDOW_FRACTION;
  if (!isOpen) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <PaperModal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('actions.dismiss')}
        contentContainerStyle={{ ...SURFACE_STYLE, width, maxHeight }}
      >
        <ScrollView contentContainerClassName="gap-3 p-5" keyboardShouldPersistTaps="handled">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </PaperModal>
    </Overlay>
  );
};
