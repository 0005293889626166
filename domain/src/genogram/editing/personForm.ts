import { ValidationError } from 'yup';

import { genogramPersonSchema } from '../../sync';
import { collapseWhitespace } from '../../text/collapseWhitespace';
import type { PersonDetails } from '../genogram';
import { parseTraits } from '../highlight';

type ParsedField = 'birthYear' | 'deathYear' | 'traits';
export type PersonFormValues = Omit<PersonDetails, ParsedField> & Record<ParsedField, string>;

const YEAR_FIELDS = ['birthYear', 'deathYear'] as const;

// The number pads of Arabic and Persian keyboards. In both Unicode ranges, the low four bits are the digit's value.
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Returns null for a blank `text`, and NaN unless it has four digits. */
const parseYear = (text: string): number | null => {
  if (text.trim() === '') return null;
  const digits = text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\s.,]/g, '');
  return /^[1-9]\d{3}$/.test(digits) ? Number(digits) : NaN;
};

export const toPersonFormValues = (details: Partial<PersonDetails>): PersonFormValues => ({
  name: details.name ?? '',
  gender: details.gender ?? null,
  birthYear: String(details.birthYear ?? ''),
  isDeceased: details.isDeceased ?? false,
  deathYear: String(details.deathYear ?? ''),
  isSelf: details.isSelf ?? false,
  stressPattern: details.stressPattern ?? null,
  traits: details.traits?.join(', ') ?? '',
  notes: details.notes ?? ''
});

export const toPersonDetails = (values: PersonFormValues): PersonDetails => ({
  ...values,
  name: collapseWhitespace(values.name),
  birthYear: parseYear(values.birthYear),
  deathYear: values.isDeceased ? parseYear(values.deathYear) : null,
  traits: parseTraits(values.traits)
});

const findSchemaErrors = (details: PersonDetails): Record<string, string> => {
  try {
    genogramPersonSchema.validateSync(details, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(error.inner.map(({ path = '', message }) => [path.replace(/\[\d+\]$/, ''), message]));
  }
};

/** Returns an error code for each invalid field: the rules of the record, and those that only a form can ask for. */
export const validatePersonForm = (values: PersonFormValues, currentYear: number): Record<string, string> => {
  const details = toPersonDetails(values);
  const errors = findSchemaErrors(details);
  if (details.name === '') errors.name = 'required';
  if (details.birthYear && details.deathYear && details.deathYear < details.birthYear) {
    errors.deathYear = 'death_before_birth';
  }
  for (const field of YEAR_FIELDS) {
    if (Number.isNaN(details[field])) errors[field] = 'invalid_year';
    else if ((details[field] ?? 0) > currentYear) errors[field] = 'future_year';
  }
  return errors;
};
