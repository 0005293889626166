import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { showSaveError } from '@/hooks/showSaveError';
import { writeRecords } from '@/hooks/useRecords';
import { showToast } from '@/stores/toastStore';
import deleteIcon from '@iconify-icons/mdi/trash-can-outline';
import type { RecordWrite } from '@leeward/domain';

type Props = {
  kind: 'journalEntry' | 'beliefWorksheet';
  id: string;
  label: string;
  question: string;
  deletedMessage: string;
  onDeleted: () => void;
};

export const DeleteRecordButton = ({ kind, id, label, question, deletedMessage, onDeleted }: Props) => {
  const { t } = useTranslation(['journal', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteWithUndo = async () => {
    setIsConfirming(false);
    const inverseWrites = await writeRecords([{ kind, id, data: null } as RecordWrite]);
    const undoDeletion = () => void writeRecords(inverseWrites).catch(showSaveError);
    showToast({ message: deletedMessage, action: { label: t('common:actions.undo'), onPress: undoDeletion } });
    onDeleted();
  };

  return (
    <>
      <IconButton color="mist" icon={deleteIcon} label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={question}
        message={t('record.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => void deleteWithUndo().catch(showSaveError)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
