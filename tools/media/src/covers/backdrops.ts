import type { Point } from '../drawing/geometry';
import { drawMoon } from '../drawing/landscape';

import {
  type Cover,
  COVER_SIZE,
  drawCrescent,
  drawHill,
  drawMountains,
  drawPine,
  drawWater,
  getLandColor
} from './scenery';

type DrawTerrain = (cover: Cover, moonX: number) => void;

const TERRAINS: DrawTerrain[] = [
  (cover) => {
    drawHill(cover, 318, 0);
    drawHill(cover, 366, 0.4);
  },
  (cover) => {
    drawMountains(cover, 350, 0);
    drawMountains(cover, 405, 0.45);
  },
  (cover, moonX) => drawWater(cover, 312, moonX),
  (cover) => {
    drawHill(cover, 325, 0);
    for (let x = 10; x < COVER_SIZE; x += cover.random.nextFloat(30, 75)) {
      drawPine(cover.context, [x, 404], cover.random.nextFloat(0.7, 1.25), getLandColor(cover, 0.5));
    }
    drawHill(cover, 380, 0.5);
  }
];

export const drawRandomTerrain: DrawTerrain = (cover, moonX) => cover.random.pickItem(TERRAINS)(cover, moonX);

/** Draws a full or crescent moon on `side` (-1 or 1) and returns its x. */
export const drawSideMoon = ({ context, random }: Cover, side: number) => {
  const center: Point = [240 + side * random.nextFloat(95, 145), random.nextFloat(85, 150)];
  random.pickItem([drawMoon, drawCrescent])(context, center, random.nextFloat(26, 42));
  return center[0];
};
