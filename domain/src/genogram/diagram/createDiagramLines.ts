import type { Genogram } from '../genogram';
import { createKinship, findFamilies } from '../kinship';

import { type Couple, createBottomPorts, createCoupleLine, getSlashCentre, routeCouples } from './coupleLines';
import { createDescentLines, routeSiblingBars } from './descentLines';
import { createEmotionalLines } from './emotionalLines';
import type { DiagramLine } from './notation';

/** Returns the lines of all relations in standard genogram notation, in drawing order. */
export const createDiagramLines = (genogram: Genogram): DiagramLine[] => {
  const kinship = createKinship(genogram);
  const families = findFamilies(genogram, kinship);
  const getBottomPortX = createBottomPorts(kinship, families);
  const couples = routeCouples(genogram, getBottomPortX);
  const siblingBars = routeSiblingBars(families, couples, getBottomPortX);
  const stemXByCouple = new Map(siblingBars.flatMap(({ stems }) => stems).map(({ couple, x }) => [couple, x]));
  const findSlashCentre = (couple: Couple) => getSlashCentre(couple, stemXByCouple.get(couple));
  return [
    ...siblingBars.flatMap(createDescentLines),
    ...couples.map((couple) => createCoupleLine(couple, findSlashCentre(couple))),
    ...createEmotionalLines(genogram, couples.filter(({ status }) => status !== 'together').map(findSlashCentre))
  ];
};
