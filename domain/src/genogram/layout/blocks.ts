import { appendToGroup, findConnectedComponents, getAdjacentPairs, getMean, getOrThrow } from '../../collections';
import { type Genogram, type GenogramPerson, UNKNOWN_YEAR } from '../genogram';
import { createKinship, findFamilies, getFamilyChildren, type Kinship } from '../kinship';

import { assignGenerations } from './generations';

/** Partners and co-parents in consecutive columns of one row. `column` is that of the member with offset 0. */
export type Block = { members: BlockMember[]; generation: number; column: number };

export type BlockMember = {
  personId: string;
  block: Block;
  offset: number;
  partnerCount: number;
  familiesAsChild: LayoutFamily[];
  familiesAsParent: LayoutFamily[];
};

export type LayoutFamily = { parents: BlockMember[]; children: BlockMember[] };

type GetPartners = (person: GenogramPerson) => GenogramPerson[];

/** Starts at one end of the chain of partners: the side with the older children, and otherwise the man, by convention. */
const orderPartners = (people: GenogramPerson[], getPartners: GetPartners, kinship: Kinship): GenogramPerson[] => {
  const getMeanChildBirthYear = (person: GenogramPerson) => {
    const birthYears = kinship.getRelatives(person, 'child').flatMap(({ birthYear }) => birthYear ?? []);
    return birthYears.length > 0 ? getMean(birthYears) : UNKNOWN_YEAR;
  };
  // -1 for the oldest of several siblings and 1 for the youngest. Their partner goes on that side.
  const getOutwardDirection = (person: GenogramPerson) => {
    const siblings = kinship.getRelatives(person, 'parent').flatMap((parent) => kinship.getRelatives(parent, 'child'));
    const birthYears = siblings.flatMap(({ birthYear }) => birthYear ?? []);
    return Number(person.birthYear === Math.max(...birthYears)) - Number(person.birthYear === Math.min(...birthYears));
  };
  const comparePartners = (left: GenogramPerson, right: GenogramPerson) =>
    getPartners(left).length - getPartners(right).length ||
    getMeanChildBirthYear(left) - getMeanChildBirthYear(right) ||
    Number(right.gender === 'male') - Number(left.gender === 'male') ||
    getOutwardDirection(right) - getOutwardDirection(left);

  const orderedPeople = new Set<GenogramPerson>();
  const visitPerson = (person: GenogramPerson) => {
    if (orderedPeople.has(person)) return;
    orderedPeople.add(person);
    getPartners(person).sort(comparePartners).forEach(visitPerson);
  };
  [...people].sort(comparePartners).forEach(visitPerson);
  return [...orderedPeople];
};

export const createBlocks = (genogram: Genogram): Block[] => {
  const { people } = genogram;
  const kinship = createKinship(genogram);
  const families = findFamilies(genogram, kinship);
  const generationByPerson = assignGenerations(people, kinship, families);

  const partnersByPerson = new Map(people.map((person) => [person, kinship.getRelatives(person, 'partner')]));
  for (const [left, right] of families.flatMap(({ parents }) => getAdjacentPairs(parents))) {
    appendToGroup(partnersByPerson, left, right);
    appendToGroup(partnersByPerson, right, left);
  }
  const getPartners: GetPartners = (person) =>
    [...new Set(partnersByPerson.get(person))].filter(
      (partner) => generationByPerson.get(partner) === generationByPerson.get(person)
    );

  const memberByPerson = new Map<GenogramPerson, BlockMember>();
  const blocks = findConnectedComponents(people, getPartners).map((partners) => {
    const block: Block = { members: [], generation: 0, column: 0 };
    orderPartners(partners, getPartners, kinship).forEach((person, offset) => {
      const partnerCount = getPartners(person).length;
      const member = { personId: person.id, block, offset, partnerCount, familiesAsChild: [], familiesAsParent: [] };
      block.members.push(member);
      block.generation = getOrThrow(generationByPerson, person);
      memberByPerson.set(person, member);
    });
    return block;
  });

  const getMember = (person: GenogramPerson) => getOrThrow(memberByPerson, person);
  for (const family of families) {
    const layoutFamily = { parents: family.parents.map(getMember), children: getFamilyChildren(family).map(getMember) };
    layoutFamily.parents.forEach((parent) => parent.familiesAsParent.push(layoutFamily));
    layoutFamily.children.forEach((child) => child.familiesAsChild.push(layoutFamily));
  }
  return blocks;
};

export const getMemberColumn = ({ block, offset }: BlockMember): number => block.column + offset;
