import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsFocused } from '@react-navigation/native';

import { EntrySummary } from '../EntrySummary';
import { useEntryDraft } from '../useEntryDraft';

type Props = { onPress: () => void };

const StoredDraftCard = ({ onPress }: Props) => {
  const { t } = useTranslation('journal');
  const { draft } = useEntryDraft();
  if (!draft) return null;
  return (
    <Card tint="lamp" className="mb-3" onPress={onPress}>
      <Text variant="overline" color="lamp" className="mb-1">
        {t('list.unfinished')}
      </Text>
      <EntrySummary entry={draft.values} />
    </Card>
  );
};

/** Offers the unsaved new entry, if there is one. A draft is read at mount, so the card remounts on each focus. */
export const DraftCard = (props: Props) => useIsFocused() && <StoredDraftCard {...props} />;
