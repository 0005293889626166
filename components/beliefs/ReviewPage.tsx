import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntrySummary } from '@/components/journal/EntrySummary';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PageHeading } from '@/components/ui/PageHeading';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/tokens';
import { useRecord } from '@/hooks/useRecords';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import type { BeliefWorksheetData, WorksheetStep } from '@leeward/domain';

import { StrengthBars } from './StrengthBars';

type EditHandler = (step: WorksheetStep) => void;
type AnswerCardProps = { step: WorksheetStep; tint?: ColorName; onEdit: EditHandler; children: ReactNode };

const AnswerCard = ({ step, tint, onEdit, children }: AnswerCardProps) => {
  const { t } = useTranslation('beliefs');
  return (
    <Card tint={tint} className="gap-1.5" onPress={() => onEdit(step)}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="overline" color={tint ?? 'mist'} className="shrink">
          {t(`steps.${step}.label`)}
        </Text>
        <Icon icon={pencilIcon} color={tint ?? 'mist'} size={16} />
      </View>
      {children}
    </Card>
  );
};

type Props = { worksheet: BeliefWorksheetData; onEdit: EditHandler };

export const ReviewPage = ({ worksheet, onEdit }: Props) => {
  const { t } = useTranslation('beliefs');
  const { record: entry } = useRecord('journalEntry', worksheet.journalEntryId ?? undefined);

  return (
    <>
      <PageHeading title={t('review.title')} />
      <AnswerCard step="thought" tint="lamp" onEdit={onEdit}>
        <Text>{worksheet.thought}</Text>
      </AnswerCard>
      <AnswerCard step="alternative" tint="sea" onEdit={onEdit}>
        <Text variant="quote">{worksheet.alternative}</Text>
      </AnswerCard>
      <AnswerCard step="strengthAfter" onEdit={onEdit}>
        <StrengthBars before={worksheet.strengthBefore} after={worksheet.strengthAfter ?? worksheet.strengthBefore} />
      </AnswerCard>
      <Section title={t('review.reasoning')}>
        {(['evidenceFor', 'evidenceAgainst'] as const).map((step) => (
          <AnswerCard key={step} step={step} onEdit={onEdit}>
            <Text>{worksheet[step].trim() || t('review.noAnswer')}</Text>
          </AnswerCard>
        ))}
        <AnswerCard step="serves" onEdit={onEdit}>
          <Text>{t(worksheet.serves ? `serves.${worksheet.serves}.label` : 'review.noAnswer')}</Text>
        </AnswerCard>
      </Section>
      {entry && (
        <Section title={t('fromEntry')}>
          <Card>
            <EntrySummary entry={entry.data} />
          </Card>
        </Section>
      )}
    </>
  );
};
