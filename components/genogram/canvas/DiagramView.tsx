import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import fitIcon from '@iconify-icons/mdi/fit-to-screen-outline';
import zoomInIcon from '@iconify-icons/mdi/magnify-plus-outline';
import type { Size } from '@leeward/domain';
import { useNavigation } from '@react-navigation/native';

import { getPersonName } from '../descriptions';
import type { LayOutText } from '../drawing/types';
import { EditToolbar } from '../EditToolbar';
import type { OpenSheetPage } from '../sheet/useSheetStack';
import type { GenogramEditor } from '../useGenogramEditor';

import { type CanvasHandle, GenogramCanvas } from './GenogramCanvas';
import { HintPanel } from './HintPanel';
import { SelectionPanel } from './SelectionPanel';

type Props = {
  editor: GenogramEditor;
  highlightedIds: Set<string> | undefined;
  layOutText: LayOutText;
  openPage: OpenSheetPage;
};

export const DiagramView = ({ editor, highlightedIds, layOutText, openPage }: Props) => {
  const { t } = useTranslation(['genogram', 'common']);
  const { selectedPerson, selectPerson } = editor;
  const canvasRef = useRef<CanvasHandle>(null);
  const [visibleSize, setVisibleSize] = useState<Size>();
  const [connectingId, setConnectingId] = useState<string>();
  const isConnecting = selectedPerson !== undefined && selectedPerson.id === connectingId;

  // From iOS 26, a swipe anywhere on the screen goes back, which would compete with panning.
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  const handleTap = (personId: string | undefined) => {
    if (!isConnecting) {
      selectPerson(personId);
    } else if (personId && personId !== selectedPerson.id) {
      setConnectingId(undefined);
      openPage({ type: 'relation', personId: selectedPerson.id, otherId: personId });
    }
  };
  const fitToView = () => canvasRef.current?.fitToView();

  return (
    <View className="flex-1">
      {visibleSize && (
        <GenogramCanvas
          // A new width, as after a rotation, frames the family again.
          key={visibleSize.width}
          ref={canvasRef}
          editor={editor}
          visibleSize={visibleSize}
          highlightedIds={highlightedIds}
          layOutText={layOutText}
          onTap={handleTap}
        />
      )}
      <View
        pointerEvents="none"
        className="flex-1"
        testID="genogram-visible-area"
        onLayout={({ nativeEvent: { layout } }) =>
          setVisibleSize(layout.width > 0 ? { width: layout.width, height: layout.height } : undefined)
        }
      />
      <View pointerEvents="box-none" className="gap-2 px-3 pb-3">
        <EditToolbar editor={editor} onTidied={fitToView}>
          <IconButton icon={zoomInIcon} label={t('toolbar.zoomIn')} onPress={() => canvasRef.current?.zoomIn()} />
          <IconButton icon={fitIcon} label={t('toolbar.fit')} onPress={fitToView} />
        </EditToolbar>
        {!selectedPerson && (
          <HintPanel
            message={t('canvas.selectHint')}
            actionLabel={t('addPerson')}
            onPress={() => openPage({ type: 'newPerson' })}
          />
        )}
        {isConnecting && (
          <HintPanel
            message={t('canvas.connectHint', { name: getPersonName(selectedPerson) })}
            actionLabel={t('common:actions.cancel')}
            onPress={() => setConnectingId(undefined)}
          />
        )}
        {selectedPerson && !isConnecting && (
          <SelectionPanel
            person={selectedPerson}
            openPage={openPage}
            onConnect={() => setConnectingId(selectedPerson.id)}
          />
        )}
      </View>
    </View>
  );
};
