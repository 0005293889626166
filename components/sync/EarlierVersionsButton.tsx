import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useRecord } from '@/hooks/useRecords';
import historyIcon from '@iconify-icons/mdi/history';
import type { RecordData, RecordKind } from '@leeward/domain';

import { EarlierVersionItem } from './EarlierVersionItem';

type Props<Kind extends RecordKind> = {
  kind: Kind;
  id: string | undefined;
  /** Disables restoring, because onRestore would replace the unsaved text. */
  hasUnsavedChanges?: boolean;
  /** Receives the record's data once a version is restored and saved. */
  onRestore: (data: RecordData<Kind>) => void;
};

/** Expands a record's earlier versions inside an editor. Renders nothing if there are none. */
export const EarlierVersionsButton = <Kind extends RecordKind>({
  kind,
  id,
  hasUnsavedChanges,
  onRestore
}: Props<Kind>) => {
  const { t } = useTranslation('sync');
  const { record } = useRecord<RecordKind>(kind, id);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!record?.earlierVersions.length) return null;

  const handleRestore = (data: RecordData) => {
    setIsExpanded(false);
    onRestore(data as RecordData<Kind>);
  };

  return (
    <View className="gap-2.5">
      <Button
        variant="lamp"
        isCompact
        icon={historyIcon}
        label={t(isExpanded ? 'versions.hide' : 'versions.show', { count: record.earlierVersions.length })}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <Notice message={t(hasUnsavedChanges ? 'versions.saveFirst' : 'versions.explanation')} />}
      {isExpanded &&
        record.earlierVersions.map((version) => (
          <EarlierVersionItem
            key={version.id}
            record={record}
            version={version}
            isRestoreDisabled={hasUnsavedChanges}
            onRestore={handleRestore}
          />
        ))}
    </View>
  );
};
