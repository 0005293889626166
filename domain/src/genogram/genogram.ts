import type { GenogramPersonData, GenogramRelationData } from '../sync';

export type GenogramPerson = GenogramPersonData & { id: string };
export type GenogramRelation = GenogramRelationData & { id: string };
export type PersonDetails = Omit<GenogramPersonData, 'x' | 'y'>;

/** Both lists are sorted by id, and both people of every relation are in `people`. */
export type Genogram = {
  people: GenogramPerson[];
  relations: GenogramRelation[];
  personById: ReadonlyMap<string, GenogramPerson>;
};

/** Sorts after every valid year. */
export const UNKNOWN_YEAR = 9999;

const compareById = (left: { id: string }, right: { id: string }): number => (left.id < right.id ? -1 : 1);

/** Omits a relation whose person is absent, which happens between two pages of a pull. */
export const createGenogram = (people: GenogramPerson[], relations: GenogramRelation[]): Genogram => {
  const personById = new Map(people.map((person) => [person.id, person]));
  return {
    people: [...people].sort(compareById),
    relations: relations.filter(({ fromId, toId }) => personById.has(fromId) && personById.has(toId)).sort(compareById),
    personById
  };
};

/** Oldest first. Equal or unknown years keep their left-to-right order, so the user can set it by dragging. */
export const compareByAge = (left: GenogramPerson, right: GenogramPerson): number =>
  (left.birthYear ?? UNKNOWN_YEAR) - (right.birthYear ?? UNKNOWN_YEAR) || left.x - right.x || compareById(left, right);
