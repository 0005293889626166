import fc from 'fast-check';
import {
  createParentRelations,
  createPerson,
  createRandomFamily,
  createRelation,
  tidyGenogram
} from '@/test/support/genogramFixtures';

import { getAdjacentPairs } from '../../collections';
import { findRelationViolation, RELATION_KINDS } from '../../sync';
import { createDiagramLines } from '../diagram/createDiagramLines';
import { createTidyEdit } from '../editing/edit';
import { createGenogram } from '../genogram';
import { createKinship, findFamilies, getFamilyChildren } from '../kinship';
import { COLUMN_WIDTH, ROW_HEIGHT } from '../metrics';

import { computeLayout } from './computeLayout';

const getPositions = (people, relations) => Object.fromEntries(computeLayout(createGenogram(people, relations)));

const findOverlappingPairs = (positions) =>
  getAdjacentPairs([...positions].sort((left, right) => left.y - right.y || left.x - right.x)).filter(
    ([left, right]) => left.y === right.y && right.x - left.x < COLUMN_WIDTH
  );

const listRelatedPairs = ({ relations, personById }, kind) =>
  relations
    .filter((relation) => relation.kind === kind)
    .map(({ fromId, toId }) => [personById.get(fromId), personById.get(toId)]);

const tidyFamilyArbitrary = fc
  .record({ seed: fc.integer(), personCount: fc.integer({ min: 1, max: 60 }) })
  .map((options) => tidyGenogram(createRandomFamily(options)));

const personIdArbitrary = fc.nat(11).map(String);

/** Any relations that the integrity rules accept, such as a partner who is also a grandparent. */
const tidyGraphArbitrary = fc
  .array(fc.tuple(personIdArbitrary, fc.constantFrom(...RELATION_KINDS, 'parent'), personIdArbitrary), {
    maxLength: 40,
    size: 'max'
  })
  .map((tuples) => {
    const people = Array.from({ length: 12 }, (_, index) => createPerson(String(index)));
    const graph = { personIds: new Set(people.map(({ id }) => id)), relations: new Map() };
    for (const relation of tuples.map((tuple) => createRelation(...tuple))) {
      if (!findRelationViolation(graph, relation.id, relation)) graph.relations.set(relation.id, relation);
    }
    return tidyGenogram(createGenogram(people, [...graph.relations.values()]));
  });

const assertProperty = (arbitrary, assertGenogram) =>
  fc.assert(fc.property(arbitrary, assertGenogram), { numRuns: 60 });

describe('computeLayout on any valid graph', () => {
  it('overlaps nobody', () => {
    assertProperty(fc.oneof(tidyGraphArbitrary, tidyFamilyArbitrary), ({ people }) => {
      expect(findOverlappingPairs(people)).toEqual([]);
    });
  });

  it('puts everybody on a row', () => {
    assertProperty(tidyGraphArbitrary, ({ people }) => {
      expect(people.filter(({ y }) => y % ROW_HEIGHT !== 0)).toEqual([]);
    });
  });

  it('puts every parent above their child', () => {
    assertProperty(tidyGraphArbitrary, (genogram) => {
      expect(listRelatedPairs(genogram, 'parent').filter(([parent, child]) => parent.y >= child.y)).toEqual([]);
    });
  });

  it('yields lines with finite coordinates', () => {
    assertProperty(tidyGraphArbitrary, (genogram) => {
      const points = createDiagramLines(genogram).flatMap(({ polylines }) => polylines.flat());
      expect(points.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
    });
  });
});

describe('computeLayout on random families', () => {
  it('puts every parent exactly one row above their child', () => {
    assertProperty(tidyFamilyArbitrary, (genogram) => {
      const pairs = listRelatedPairs(genogram, 'parent');
      expect(pairs.filter(([parent, child]) => child.y - parent.y !== ROW_HEIGHT)).toEqual([]);
    });
  });

  it.each(['partner', 'sibling'])('puts both people of a %s relation on one row', (kind) => {
    assertProperty(tidyFamilyArbitrary, (genogram) => {
      expect(listRelatedPairs(genogram, kind).filter(([left, right]) => left.y !== right.y)).toEqual([]);
    });
  });

  it('puts a couple with no other partners in adjacent columns', () => {
    assertProperty(tidyFamilyArbitrary, (genogram) => {
      const { getRelatives } = createKinship(genogram);
      const couples = listRelatedPairs(genogram, 'partner').filter((couple) =>
        couple.every((person) => getRelatives(person, 'partner').length === 1)
      );
      expect(couples.filter(([left, right]) => Math.abs(left.x - right.x) !== COLUMN_WIDTH)).toEqual([]);
    });
  });

  it('orders the children of each family by age', () => {
    assertProperty(tidyFamilyArbitrary, (genogram) => {
      const siblingPairs = findFamilies(genogram, createKinship(genogram))
        .map(getFamilyChildren)
        .flatMap(getAdjacentPairs);
      expect(siblingPairs.filter(([older, younger]) => older.x >= younger.x)).toEqual([]);
    });
  });

  it('moves nobody when it is applied again', () => {
    assertProperty(tidyFamilyArbitrary, (genogram) => {
      expect(createTidyEdit(genogram).patches).toEqual([]);
    });
  });
});

describe('computeLayout', () => {
  it('centres parents over their children', () => {
    const { Mum, Dad, Ana, Ben } = getPositions(
      ['Mum', 'Dad', 'Ana', 'Ben'].map((name) => createPerson(name)),
      [createRelation('Mum', 'partner', 'Dad'), ...createParentRelations(['Mum', 'Dad'], ['Ana', 'Ben'])]
    );
    expect(Mum.x + Dad.x).toBe(Ana.x + Ben.x);
  });

  it('puts the man of a couple on the left', () => {
    const { Ana, Tom } = getPositions(
      [createPerson('Ana', { gender: 'female' }), createPerson('Tom', { gender: 'male' })],
      [createRelation('Ana', 'partner', 'Tom')]
    );
    expect(Tom.x).toBeLessThan(Ana.x);
  });

  it.each([
    ['Mum', 1980, ['Half', 'Ana', 'Ben']],
    ['Dad', 1980, ['Half', 'Ana', 'Ben']],
    ['Mum', 2000, ['Ana', 'Ben', 'Half']],
    ['Dad', 2000, ['Ana', 'Ben', 'Half']]
  ])('orders a half-sibling known only through %s, born in %i, by age on one row', (parentId, birthYear, expected) => {
    const positions = getPositions(
      [
        createPerson('Mum', { gender: 'female' }),
        createPerson('Dad', { gender: 'male' }),
        createPerson('Ana', { birthYear: 1990 }),
        createPerson('Ben', { birthYear: 1992 }),
        createPerson('Half', { birthYear })
      ],
      [
        createRelation('Mum', 'partner', 'Dad'),
        ...createParentRelations(['Mum', 'Dad'], ['Ana', 'Ben']),
        createRelation(parentId, 'parent', 'Half')
      ]
    );
    const row = Object.keys(positions).filter((id) => positions[id].y === positions.Ana.y);
    expect(row.sort((left, right) => positions[left].x - positions[right].x)).toEqual(expected);
  });

  it('orders siblings with no parents entered by age on one row', () => {
    const positions = getPositions(
      Object.entries({ Ana: 1995, Ben: 1985, Cy: 1990 }).map(([name, birthYear]) => createPerson(name, { birthYear })),
      [createRelation('Ana', 'sibling', 'Ben'), createRelation('Ben', 'sibling', 'Cy')]
    );
    expect(positions).toEqual({ Ben: { x: 0, y: 0 }, Cy: { x: 96, y: 0 }, Ana: { x: 192, y: 0 } });
  });

  it('keeps the dragged order of siblings with unknown birth years', () => {
    const { Ana, Ben } = getPositions(
      [createPerson('Ana', { x: 500 }), createPerson('Ben', { x: 100 })],
      [createRelation('Ana', 'sibling', 'Ben')]
    );
    expect(Ben.x).toBeLessThan(Ana.x);
  });

  it('puts partners on one row when only one has parents entered', () => {
    const { Ana, Tom } = getPositions(
      ['Ana', 'Tom', 'Mum', 'Dad'].map((name) => createPerson(name)),
      [createRelation('Ana', 'partner', 'Tom'), ...createParentRelations(['Mum', 'Dad'], ['Ana'])]
    );
    expect(Tom.y).toBe(Ana.y);
  });

  it('places people in an ancestor cycle, which a device holds while the server refuses one of its relations', () => {
    const positions = getPositions(
      [createPerson('Ana'), createPerson('Ben')],
      [createRelation('Ana', 'parent', 'Ben'), createRelation('Ben', 'parent', 'Ana')]
    );
    expect(positions.Ana).not.toEqual(positions.Ben);
  });

  it('returns no positions for an empty genogram', () => {
    expect(getPositions([], [])).toEqual({});
  });
});
