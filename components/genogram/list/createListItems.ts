import { computeLayout, type Genogram, type GenogramPerson } from '@leeward/domain';

export type ListItem = { id: string } & (
  { type: 'heading'; generation: number } | { type: 'person'; person: GenogramPerson }
);

/** Lists the people who match in the reading order of the tidy layout, with a heading for each generation. */
export const createListItems = (genogram: Genogram, isMatching: (person: GenogramPerson) => boolean): ListItem[] => {
  const positions = [...computeLayout(genogram)].sort(([, left], [, right]) => left.y - right.y || left.x - right.x);
  const rowYs = new Set(positions.map(([, { y }]) => y));
  return [...rowYs].flatMap((rowY, rowIndex): ListItem[] => {
    const personItems = positions
      .filter(([, { y }]) => y === rowY)
      .flatMap(([id]) => genogram.personById.get(id) ?? [])
      .filter(isMatching)
      .map((person): ListItem => ({ id: `person:${person.id}`, type: 'person', person }));
    if (personItems.length === 0) return [];
    return [{ id: `heading:${rowIndex}`, type: 'heading', generation: rowIndex + 1 }, ...personItems];
  });
};
