import { useTranslation } from 'react-i18next';
import type { ChipProps } from '@/components/ui/Chip';
import { ChipBar } from '@/components/ui/ChipBar';
import type { GenogramHighlight } from '@leeward/domain';

import { describeHighlight } from './descriptions';

type Props = {
  highlights: GenogramHighlight[];
  selectedKey: string | undefined;
  onSelect: (key: string | undefined) => void;
};

export const HighlightBar = ({ highlights, selectedKey, onSelect }: Props) => {
  const { t } = useTranslation('genogram');
  if (highlights.length === 0) return null;
  const chips = highlights.map<ChipProps>((highlight) => ({
    role: 'checkbox',
    label: `${describeHighlight(highlight)} · ${highlight.personIds.size}`,
    isSelected: highlight.key === selectedKey,
    selectedColor: 'moon',
    onPress: () => onSelect(highlight.key === selectedKey ? undefined : highlight.key)
  }));
  return <ChipBar label={t('highlight')} isLabelVisible chips={chips} />;
};
