import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { getServices } from '@/services/registry';
import { showToast } from '@/stores/toastStore';
import exportIcon from '@iconify-icons/mdi/export-variant';
import diagramIcon from '@iconify-icons/mdi/family-tree';
import listIcon from '@iconify-icons/mdi/format-list-bulleted';
import legendIcon from '@iconify-icons/mdi/help-circle-outline';
import type { Genogram, GenogramHighlight } from '@leeward/domain';
import { useMutation } from '@tanstack/react-query';

import { renderImage } from './drawing/renderImage';
import type { LayOutText } from './drawing/types';

type Props = {
  genogram: Genogram;
  highlight: GenogramHighlight | undefined;
  /** Undefined until Skia has loaded. */
  layOutText: LayOutText | undefined;
  isListView: boolean;
  onToggleView: () => void;
  onOpenLegend: () => void;
};

export const HeaderActions = ({ genogram, highlight, layOutText, isListView, onToggleView, onOpenLegend }: Props) => {
  const { t } = useTranslation('genogram');
  const imageExport = useMutation({
    mutationFn: (loadedLayOutText: LayOutText) =>
      getServices().fileSharing.shareFile({
        fileName: t('export.fileName'),
        mimeType: 'image/png',
        content: renderImage(genogram, loadedLayOutText, highlight)
      }),
    onError: () => showToast({ message: t('export.failed'), isError: true })
  });

  return (
    <>
      <IconButton
        icon={isListView ? diagramIcon : listIcon}
        label={t(isListView ? 'showDiagram' : 'showList')}
        onPress={onToggleView}
      />
      <IconButton icon={legendIcon} label={t('legend.title')} onPress={onOpenLegend} />
      <IconButton
        icon={exportIcon}
        label={t('export.action')}
        isDisabled={!layOutText || imageExport.isPending}
        onPress={() => layOutText && imageExport.mutate(layOutText)}
      />
    </>
  );
};
