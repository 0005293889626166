import { useTranslation } from 'react-i18next';
import { FormikProvider } from 'formik';
import { EarlierVersionsButton } from '@/components/sync/EarlierVersionsButton';
import { Button } from '@/components/ui/Button';
import { LeaveGuard } from '@/components/writing/LeaveGuard';
import { WritingScreen } from '@/components/writing/WritingScreen';
import { listEntryTexts } from '@leeward/domain';

import { EmotionsField } from './EmotionsField';
import { EntryDateField } from './EntryDateField';
import { EntryTextField, OptionalEntryTextField } from './EntryTextField';
import { ReactionPatternField } from './ReactionPatternField';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { type EntryEditorInput, useEntryEditorState } from './useEntryEditorState';

export const EntryEditor = (input: EntryEditorInput) => {
  const { t } = useTranslation(['journal', 'common']);
  const { entryId, storedData } = input;
  const editor = useEntryEditorState(input);

  return (
    <FormikProvider value={editor.form}>
      <WritingScreen
        title={t(entryId ? 'editor.editTitle' : 'newEntry')}
        texts={listEntryTexts(editor.form.values)}
        errorMessage={editor.errorMessage}
        footer={<Button label={t('common:actions.save')} onPress={editor.form.submitForm} />}
      >
        {editor.isDraftRestored && <RestoredDraftNotice onDiscard={() => editor.resetEditor(storedData)} />}
        <EarlierVersionsButton
          kind="journalEntry"
          id={entryId}
          hasUnsavedChanges={editor.hasChanges}
          onRestore={editor.resetEditor}
        />
        <EntryDateField />
        <EmotionsField isNewEntry={!entryId} />
        <EntryTextField name="situation" />
        <ReactionPatternField />
        <OptionalEntryTextField name="reaction" />
        <OptionalEntryTextField name="insight" />
        <OptionalEntryTextField name="differentlyNote" />
      </WritingScreen>
      <LeaveGuard isActive={editor.isLeaveGuarded} onDiscard={editor.deleteDraft} />
    </FormikProvider>
  );
};
