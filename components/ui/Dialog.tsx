import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { RADII } from '@/constants/tokens';

import { Overlay } from './Overlay';
import { Text } from './Text';

const MAX_HEIGHT_FRACTION = 0.85;

type Props = { isOpen: boolean; title: string; onClose: () => void; children: ReactNode };

export const Dialog = ({ isOpen, title, onClose, children }: Props) => {
  // Not a percentage: on iOS Paper applies it to an inner view, which then clips the last button.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  if (!isOpen) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <PaperDialog
        visible
        onDismiss={onClose}
        style={{ alignSelf: 'center', width: '88%', maxWidth: 420, maxHeight, borderRadius: RADII.card }}
      >
        <ScrollView contentContainerClassName="gap-3 px-5 pb-5" keyboardShouldPersistTaps="handled">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </PaperDialog>
    </Overlay>
  );
};
