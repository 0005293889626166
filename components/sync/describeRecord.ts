import { i18n } from '@/locales/i18n';
import type { Pattern, RecordWrite, SafetyContact } from '@leeward/domain';

type RecordField = { key: string; label: string; text: string };

const formatPattern = (pattern: Pattern | null) => pattern && i18n.t(`patterns.${pattern}`);

const formatContacts = (contacts: SafetyContact[]) => contacts.map(({ name, phone }) => `${name} ${phone}`).join('\n');

const formatEmotion = (name: string) => i18n.t(`emotions.${name}`, { ns: 'journal', defaultValue: name });

const getFieldValues = ({ kind, data }: RecordWrite) => {
  if (!data) return {};
  switch (kind) {
    case 'journalEntry':
      return {
        situation: data.situation,
        emotions: data.emotions.map(({ name, intensity }) => `${formatEmotion(name)} ${intensity}`).join(', '),
        reaction: data.reaction,
        pattern: formatPattern(data.reactionPattern),
        insight: data.insight,
        differentlyNote: data.differentlyNote
      };
    case 'beliefWorksheet':
      return {
        thought: data.thought,
        evidenceFor: data.evidenceFor,
        evidenceAgainst: data.evidenceAgainst,
        alternative: data.alternative,
        strength: [data.strengthBefore, data.strengthAfter].filter((strength) => strength !== null).join(' → ')
      };
    case 'genogramPerson':
      return {
        name: data.name,
        birthYear: data.birthYear,
        deathYear: data.deathYear,
        traits: data.traits.join(', '),
        pattern: formatPattern(data.stressPattern),
        notes: data.notes
      };
    case 'safetyPlan':
      return { ...data, people: formatContacts(data.people), professionals: formatContacts(data.professionals) };
    case 'lessonProgress':
      return data.answers;
    default:
      return {};
  }
};

/** Returns what the user wrote in a record, without the empty fields. */
export const describeRecord = (record: RecordWrite): RecordField[] =>
  Object.entries(getFieldValues(record))
    .filter(([, value]) => value)
    .map(([key, value]) => ({
      key,
      label: i18n.t(`fields.${record.kind === 'lessonProgress' ? 'answer' : key}`, {
        ns: ['sync', 'journal'],
        defaultValue: key
      }),
      text: String(value)
    }));
