import { i18n } from '@/locales/i18n';
import {
  type Connection,
  createRelationChoice,
  type Genogram,
  type GenogramHighlight,
  type GenogramPerson
} from '@leeward/domain';

const t = i18n.getFixedT(null, ['genogram', 'common']);

export const getPersonName = ({ name }: GenogramPerson): string => name.trim() || t('person.unnamed');

const describeLifespan = ({ birthYear, deathYear, isDeceased }: GenogramPerson): string[] => {
  if (birthYear && deathYear) return [`${birthYear}–${deathYear}`];
  const birth = birthYear ? [t('person.bornIn', { year: birthYear })] : [];
  if (deathYear) return [t('person.diedIn', { year: deathYear })];
  return isDeceased ? [...birth, t('legend.deceased')] : birth;
};

/** Says in words everything that the person's symbol shows. */
export const describePerson = (person: GenogramPerson): string =>
  [
    person.isSelf && t('legend.self'),
    person.gender && t(`genders.${person.gender}`),
    ...describeLifespan(person),
    person.stressPattern && t(`common:patterns.${person.stressPattern}`)
  ]
    .filter(Boolean)
    .join(' · ');

export const describeConnection = ({ role, relation }: Connection): string => {
  const { parentType, partnershipStatus } = createRelationChoice(role, relation);
  if ((role === 'parent' || role === 'child') && parentType !== 'birth') {
    return t(`qualifiedRoles.${role}.${parentType}`);
  }
  if (role === 'partner' && partnershipStatus !== 'together') return t(`qualifiedRoles.partner.${partnershipStatus}`);
  return t(`roles.${role}`);
};

export const describeHighlight = (highlight: GenogramHighlight): string =>
  highlight.type === 'pattern' ? t(`common:patterns.${highlight.pattern}`) : highlight.trait;

export const describeGenogram = ({ people, relations }: Genogram): string =>
  `${t('personCount', { count: people.length })}, ${t('relationCount', { count: relations.length })}`;
