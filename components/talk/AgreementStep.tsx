import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CrisisBanner } from '@/components/help/CrisisBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { SceneBanner } from '@/components/ui/SceneBanner';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { saveRecord } from '@/hooks/useRecords';
import { createId } from '@/utils/createId';
import { createJournalEntryData, JOURNAL_TEXT_LIMITS } from '@leeward/domain';
import { useMutation } from '@tanstack/react-query';

type Props = { agreement: string; onChange: (agreement: string) => void };

export const AgreementStep = ({ agreement, onChange }: Props) => {
  const { t } = useTranslation('compass');
  // With one id, a double tap saves one entry.
  const [entryId] = useState(createId);
  const journalSave = useMutation({
    mutationFn: (insight: string) =>
      saveRecord(
        'journalEntry',
        entryId,
        createJournalEntryData(new Date(), { situation: t('talk.agreement.situation'), insight })
      ),
    onSuccess: () => onChange('')
  });

  return (
    <>
      <SceneBanner sky="dusk" title={t('talk.agreement.title')} message={t('talk.agreement.message')} />
      {journalSave.isSuccess ? (
        <Card tint="sea" className="gap-1.5">
          <Text role="alert" variant="overline" color="sea">
            {t('talk.agreement.saved')}
          </Text>
          <Text variant="quote">{journalSave.variables}</Text>
        </Card>
      ) : (
        <>
          <TextField
            multiline
            label={t('talk.agreement.label')}
            hint={t('talk.agreement.example')}
            maxCodePoints={JOURNAL_TEXT_LIMITS.insight}
            value={agreement}
            onChangeText={onChange}
          />
          <CrisisBanner text={agreement} />
          <ErrorNotice error={journalSave.error} />
          <Button
            variant="secondary"
            label={t('talk.agreement.save')}
            isDisabled={agreement.trim() === ''}
            isLoading={journalSave.isPending}
            onPress={() => journalSave.mutate(agreement.trim())}
          />
        </>
      )}
    </>
  );
};
