import { getEmotionLabel } from '@/components/journal/emotionAppearance';
import { i18n } from '@/locales/i18n';
import { formatDate } from '@/utils/dates';
import {
  type BeliefWorksheet,
  type ExportItem,
  getEntryMoment,
  getWorksheetTimestamp,
  type JournalEntry
} from '@leeward/domain';

export const createEntryItem = ({ data }: JournalEntry): ExportItem => {
  const t = i18n.getFixedT(null, 'journal');
  const emotionLines = data.emotions.map(
    ({ name, intensity }) => `${getEmotionLabel(t, name)}, ${t('intensityValue', { intensity })}`
  );
  return {
    heading: formatDate(getEntryMoment(data), 'fullWithTime'),
    fields: [
      { label: t('fields.emotions'), text: emotionLines.join('\n') },
      { label: t('fields.situation'), text: data.situation },
      {
        label: t('fields.reactionPattern'),
        text: data.reactionPattern ? i18n.t(`patterns.${data.reactionPattern}`) : ''
      },
      { label: t('fields.reaction'), text: data.reaction },
      { label: t('fields.insight'), text: data.insight },
      { label: t('fields.differentlyNote'), text: data.differentlyNote }
    ]
  };
};

export const createWorksheetItem = (worksheet: BeliefWorksheet): ExportItem => {
  const t = i18n.getFixedT(null, 'beliefs');
  const { data } = worksheet;
  const date = formatDate(getWorksheetTimestamp(worksheet));
  const strengthLines = [`${t('strength.before')}: ${t('strength.value', { strength: data.strengthBefore })}`];
  if (data.strengthAfter !== null) {
    strengthLines.push(`${t('strength.after')}: ${t('strength.value', { strength: data.strengthAfter })}`);
  }
  return {
    heading: data.status === 'draft' ? `${date} (${t('draft')})` : date,
    fields: [
      { label: t('steps.thought.label'), text: data.thought },
      { label: t('steps.evidenceFor.label'), text: data.evidenceFor },
      { label: t('steps.evidenceAgainst.label'), text: data.evidenceAgainst },
      { label: t('steps.serves.label'), text: data.serves ? t(`serves.${data.serves}.label`) : '' },
      { label: t('steps.alternative.label'), text: data.alternative },
      { label: t('steps.strengthAfter.label'), text: strengthLines.join('\n') }
    ]
  };
};
