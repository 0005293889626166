import { createParentRelations, createPerson, createRelation, tidyGenogram } from '@/test/support/genogramFixtures';

import { createGenogram } from '../genogram';
import { getDistance } from '../geometry';
import { SYMBOL_RADIUS } from '../metrics';

import { createDiagramLines } from './createDiagramLines';

const createTidyDiagram = (names, relations) => {
  const people = names.map((name) => createPerson(name));
  const genogram = tidyGenogram(createGenogram(people, relations));
  return { personById: genogram.personById, lines: createDiagramLines(genogram) };
};

const findLine = (lines, style, personId) =>
  lines.find((line) => line.style === style && line.personIds.includes(personId));

describe('one person with three partners and a child with each', () => {
  const partnerIds = ['Bea', 'Cat', 'Dee'];
  const { personById, lines } = createTidyDiagram(
    ['Al', ...partnerIds, ...partnerIds.map((id) => `${id} junior`)],
    partnerIds.flatMap((id) => [
      createRelation('Al', 'partner', id),
      ...createParentRelations(['Al', id], [`${id} junior`])
    ])
  );
  const getHorizontalSegment = (partnerId) => findLine(lines, 'couple', partnerId).polylines[0].slice(1, 3);

  it.each([
    ['Bea', 'Cat'],
    ['Bea', 'Dee'],
    ['Cat', 'Dee']
  ])('draws the couple lines of %s and %s without overlap', (firstId, secondId) => {
    const [firstStart, firstEnd] = getHorizontalSegment(firstId);
    const [secondStart, secondEnd] = getHorizontalSegment(secondId);
    expect(firstStart.y !== secondStart.y || firstEnd.x < secondStart.x || secondEnd.x < firstStart.x).toBe(true);
  });

  it.each(partnerIds)('hangs the child of %s straight down from that couple line', (partnerId) => {
    const [start, end] = getHorizontalSegment(partnerId);
    const child = personById.get(`${partnerId} junior`);
    expect(child.x).toBeGreaterThan(start.x);
    expect(child.x).toBeLessThan(end.x);
    expect(findLine(lines, 'birth', child.id).polylines.flat()).toContainEqual({ x: child.x, y: start.y });
  });
});

describe('createDiagramLines', () => {
  it('links two birth and two adoptive parents in two styles', () => {
    const { lines } = createTidyDiagram(
      ['Ana', 'Bea', 'Cat', 'Dan', 'Kid'],
      [
        createRelation('Ana', 'partner', 'Bea'),
        ...createParentRelations(['Ana', 'Bea'], ['Kid'], { parentType: 'adoptive' }),
        ...createParentRelations(['Cat', 'Dan'], ['Kid'])
      ]
    );
    expect(findLine(lines, 'adoptive', 'Kid').personIds).toEqual(['Ana', 'Bea', 'Kid']);
    expect(findLine(lines, 'birth', 'Kid').personIds).toEqual(['Cat', 'Dan', 'Kid']);
  });

  it('draws no couple line between parents who are not partners', () => {
    const { lines } = createTidyDiagram(['Ana', 'Dan', 'Kid'], createParentRelations(['Ana', 'Dan'], ['Kid']));
    expect(lines.map(({ style }) => style)).toEqual(['birth']);
  });

  it.each([
    ['together', 0],
    ['separated', 1],
    ['divorced', 2]
  ])('marks a couple that is %s with %i slashes', (partnershipStatus, expectedSlashCount) => {
    const { lines } = createTidyDiagram(
      ['Ana', 'Dan'],
      [createRelation('Ana', 'partner', 'Dan', { partnershipStatus })]
    );
    expect(lines[0].polylines.slice(1)).toHaveLength(expectedSlashCount);
  });

  it('joins siblings with no parents by one bar', () => {
    const { lines } = createTidyDiagram(
      ['Ana', 'Bea', 'Cat'],
      [createRelation('Ana', 'sibling', 'Bea'), createRelation('Bea', 'sibling', 'Cat')]
    );
    expect(lines.map(({ personIds }) => personIds)).toEqual([['Ana', 'Bea', 'Cat']]);
  });

  it('draws no second bar for siblings who share a parent', () => {
    const { lines } = createTidyDiagram(
      ['Ana', 'Bea', 'Mum'],
      [createRelation('Ana', 'sibling', 'Bea'), ...createParentRelations(['Mum'], ['Ana', 'Bea'])]
    );
    expect(lines).toHaveLength(1);
  });

  it('draws a conflict as a zigzag', () => {
    const { lines } = createTidyDiagram(['Ana', 'Bea'], [createRelation('Ana', 'conflict', 'Bea')]);
    expect(lines[0].polylines[0].slice(0, 4).map(({ y }) => y)).toEqual([-4, 4, -4, 4]);
  });

  it('draws closeness as two parallel lines', () => {
    const { lines } = createTidyDiagram(['Ana', 'Bea'], [createRelation('Ana', 'close', 'Bea')]);
    expect(lines[0].polylines.flat().map(({ y }) => y)).toEqual([3, 3, -3, -3]);
  });

  it.each([192, 1200])('routes an emotional line of length %i around a person between its ends', (length) => {
    const people = [createPerson('Ana'), createPerson('Bea', { x: 96 }), createPerson('Cat', { x: length })];
    const [line] = createDiagramLines(createGenogram(people, [createRelation('Ana', 'conflict', 'Cat')]));
    expect(Math.min(...line.polylines[0].map((point) => getDistance(point, people[1])))).toBeGreaterThan(SYMBOL_RADIUS);
  });

  it('draws nothing for a relation whose person is absent', () => {
    expect(createTidyDiagram(['Ana'], [createRelation('Ana', 'partner', 'Absent')]).lines).toEqual([]);
  });
});
