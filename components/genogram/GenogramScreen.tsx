import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SyncStatusLine } from '@/components/sync/SyncStatusLine';
import { MessageCard } from '@/components/ui/MessageCard';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useGenogram } from '@/hooks/useGenogram';
import offlineIcon from '@iconify-icons/mdi/cloud-off-outline';
import { listHighlights } from '@leeward/domain';

import { DiagramView } from './canvas/DiagramView';
import { useGraphics } from './drawing/useGraphics';
import { ListView } from './list/ListView';
import { GenogramSheet } from './sheet/GenogramSheet';
import { useSheetStack } from './sheet/useSheetStack';
import { EmptyGenogram } from './EmptyGenogram';
import { HeaderActions } from './HeaderActions';
import { HighlightBar } from './HighlightBar';
import { useGenogramEditor } from './useGenogramEditor';
import { useListViewToggle } from './useListViewToggle';

export const GenogramScreen = () => {
  const { t } = useTranslation(['genogram', 'common']);
  const { genogram, isLoaded, hasRefusedChanges } = useGenogram();
  const editor = useGenogramEditor(genogram);
  const sheetStack = useSheetStack(genogram);
  const { data: layOutText, isPending: isLoadingGraphics, refetch: reloadGraphics } = useGraphics();
  const { isListView, toggleView } = useListViewToggle();
  const [highlightKey, setHighlightKey] = useState<string>();
  const highlights = useMemo(() => listHighlights(genogram.people), [genogram]);
  const highlight = highlights.find(({ key }) => key === highlightKey);
  const { openPage } = sheetStack;
  const isEmpty = genogram.people.length === 0;

  const renderContent = () => {
    const viewProps = { editor, openPage, highlightedIds: highlight?.personIds };
    if (!isLoaded) return <Spinner />;
    if (isEmpty) return <EmptyGenogram editor={editor} onStart={() => openPage({ type: 'newPerson' })} />;
    if (isListView) return <ListView {...viewProps} />;
    if (layOutText) return <DiagramView {...viewProps} layOutText={layOutText} />;
    if (isLoadingGraphics) return <Spinner />;
    return (
      <ScreenScrollView>
        <MessageCard
          icon={offlineIcon}
          title={t('canvas.failedTitle')}
          message={t('canvas.failedMessage')}
          action={{ label: t('common:actions.retry'), onPress: () => void reloadGraphics() }}
        />
      </ScreenScrollView>
    );
  };

  const headerActions = !isEmpty && (
    <HeaderActions
      genogram={genogram}
      highlight={highlight}
      layOutText={layOutText}
      isListView={isListView}
      onToggleView={toggleView}
      onOpenLegend={() => openPage({ type: 'legend' })}
    />
  );

  return (
    <Screen title={t('title')} isScrollable={false} actions={headerActions}>
      <HighlightBar highlights={highlights} selectedKey={highlightKey} onSelect={setHighlightKey} />
      {hasRefusedChanges && !isListView && (
        <View className="px-5">
          <SyncStatusLine />
        </View>
      )}
      {renderContent()}
      <GenogramSheet editor={editor} stack={sheetStack} />
    </Screen>
  );
};
