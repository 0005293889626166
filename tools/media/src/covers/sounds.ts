import { addAlpha, COLORS, mixColors } from '../drawing/colors';
import type { Point } from '../drawing/geometry';
import { drawMoon, formatWaveArea } from '../drawing/landscape';
import {
  createVerticalGradient,
  drawGlow,
  drawTransformed,
  fillCircle,
  fillEllipse,
  fillPath,
  strokePath
} from '../drawing/shapes';

import { PALETTES } from './palettes';
import {
  type Cover,
  type CoverDesign,
  drawCloud,
  type DrawCover,
  drawCrescent,
  drawHill,
  drawMountains,
  drawPine,
  drawReeds,
  drawWater,
  getLandColor
} from './scenery';

export const drawRainfall = ({ context, random, palette }: Cover, top: number, alpha: number) => {
  for (let x = 115; x <= 395; x += 46) {
    for (let y = top + random.nextFloat(0, 44); y < 400; y += 68) {
      strokePath(
        context,
        `M${x - (y - top) / 6},${y} l-5,30`,
        addAlpha(palette.accent, alpha * random.nextFloat(0.6, 1)),
        7
      );
    }
  }
};

const drawRain: DrawCover = (cover) => {
  drawMoon(cover.context, [335, 108], 42);
  drawHill(cover, 350, 0.2);
  drawHill(cover, 410, 0.8);
  drawRainfall(cover, 215, 1);
  drawCloud(cover.context, [240, 205], 1.4, '#B7CFEA');
};

const drawOcean: DrawCover = (cover) => {
  const { context } = cover;
  drawMoon(context, [365, 112], 40);
  drawWater(cover, 275, 365);
  const crest =
    'M-10,345 C70,335 80,175 205,175 C265,175 298,215 290,258 C270,225 215,232 212,285 C210,360 350,392 490,362';
  fillPath(context, `${crest} V480 H0Z`, createVerticalGradient(context, 175, 420, [COLORS.sea, '#226168']));
  strokePath(context, crest, '#DDF7EF', 9);
  fillPath(
    context,
    formatWaveArea(context, { y: 425, amplitude: 12, wavelength: 190, phase: 0.2 }),
    getLandColor(cover, 0.75)
  );
};

const drawStream: DrawCover = (cover) => {
  const { context } = cover;
  drawMoon(context, [255, 98], 32);
  drawMountains(cover, 235, 0.1);
  fillPath(context, 'M0,215 Q240,262 480,220 V480 H0Z', getLandColor(cover, 0.6));
  const water =
    'M240,239 C150,275 300,295 190,340 C90,380 60,420 70,480 H370 C250,420 330,390 350,345 C375,285 225,278 268,239Z';
  fillPath(context, water, createVerticalGradient(context, 240, 480, ['#DDF7EF', COLORS.sea, '#3A9DA6']));
  strokePath(context, 'M250,338 h50 M165,388 h60 M200,452 h64', '#E8FBF5', 5);
  fillEllipse(context, [135, 432], 34, 19, getLandColor(cover, 0.9));
  fillEllipse(context, [282, 398], 27, 15, getLandColor(cover, 0.9));
  drawPine(context, [70, 335], 1.7, getLandColor(cover, 1));
  drawPine(context, [422, 385], 2.1, getLandColor(cover, 1));
};

const drawWind: DrawCover = (cover) => {
  const { context } = cover;
  drawHill(cover, 345, 0.1);
  drawPine(context, [380, 430], 2.2, getLandColor(cover, 0.9), 11);
  drawPine(context, [280, 430], 1.3, getLandColor(cover, 0.9), 12);
  drawHill(cover, 420, 0.9);
  strokePath(
    context,
    'M50,190 C150,160 240,205 345,180 C410,162 392,85 340,96 C312,103 310,135 330,142',
    COLORS.moon,
    13
  );
  strokePath(
    context,
    'M85,132 C130,120 170,138 215,128 C262,115 245,60 208,72 M70,246 C120,230 170,236 215,244 C270,256 252,320 210,302',
    cover.palette.accent,
    12
  );
};

const drawFire: DrawCover = (cover) => {
  const { context, random } = cover;
  drawHill(cover, 300, 0.5);
  drawPine(context, [52, 370], 2.4, getLandColor(cover, 1));
  drawPine(context, [430, 370], 1.9, getLandColor(cover, 1));
  drawHill(cover, 362, 1);
  drawGlow(context, [240, 320], 240, COLORS.lamp, 0.65);
  strokePath(context, 'M150,428 L330,388 M150,388 L330,428', '#6B4035', 28);
  const flame =
    'M0,0 C-95,0 -105,-85 -62,-142 C-58,-120 -48,-112 -42,-110 C-50,-170 -20,-215 16,-240 C8,-180 88,-150 86,-76 C85,-28 52,0 0,0Z';
  [COLORS.coral, COLORS.lamp, '#FFF4E2'].forEach((color, index) =>
    drawTransformed(context, { origin: [240, 392], scale: 1 - 0.32 * index, isMirrored: index === 1 }, () =>
      fillPath(context, flame, color)
    )
  );
  for (let index = 0; index < 9; index++) {
    fillCircle(context, [random.nextFloat(165, 325), random.nextFloat(70, 190)], 3, COLORS.lamp);
  }
};

const drawSummerNight: DrawCover = (cover) => {
  const { context, random } = cover;
  drawCrescent(context, [250, 150], 76);
  drawHill(cover, 325, 0.1);
  drawHill(cover, 400, 0.55);
  for (const x of [45, 425]) drawReeds(cover, x);
  for (let x = 50; x < 450; x += 42) {
    const firefly: Point = [x, random.nextFloat(290, 440)];
    drawGlow(context, firefly, 28, COLORS.lamp, 0.8);
    fillCircle(context, firefly, 5, COLORS.moon);
  }
};

const drawStorm: DrawCover = (cover) => {
  const { context } = cover;
  drawMountains(cover, 400, 0.4);
  drawHill(cover, 430, 1);
  drawRainfall(cover, 215, 0.35);
  drawGlow(context, [240, 280], 170, COLORS.lamp, 0.5);
  fillPath(context, 'M232,190 L186,300 H232 L208,400 L304,262 H252 L288,190Z', COLORS.moon);
  drawCloud(context, [335, 165], 1, '#594C85');
  drawCloud(context, [222, 208], 1.4, '#A291CF');
};

/** A waveform over hills. */
export const drawSoundCover: DrawCover = (cover) => {
  const { context, random, palette } = cover;
  drawHill(cover, 350, 0.2);
  drawHill(cover, 410, 0.8);
  drawGlow(context, [240, 205], 220, COLORS.lamp, 0.35);
  for (let index = -4; index <= 4; index++) {
    const height = (210 - 42 * Math.abs(index)) * random.nextFloat(0.65, 1);
    strokePath(
      context,
      `M${240 + 40 * index},${205 - height / 2} v${height}`,
      mixColors(COLORS.moon, palette.accent, Math.abs(index) / 4),
      21
    );
  }
};

export const SOUND_DESIGNS: Record<string, CoverDesign> = {
  rain: { palette: PALETTES.blue, draw: drawRain },
  ocean: { palette: PALETTES.teal, draw: drawOcean },
  stream: { palette: PALETTES.green, draw: drawStream },
  wind: { palette: PALETTES.teal, draw: drawWind },
  fire: { palette: PALETTES.terracotta, draw: drawFire },
  night: { palette: PALETTES.indigo, draw: drawSummerNight },
  storm: { palette: PALETTES.violet, draw: drawStorm },
  'brown-noise': { palette: PALETTES.amber, draw: drawSoundCover }
};
