import { addAlpha, COLORS } from '../drawing/colors';
import { formatCircle, type Point } from '../drawing/geometry';
import { drawMoon, formatWaveArea } from '../drawing/landscape';
import {
  createVerticalGradient,
  drawGlow,
  drawTransformed,
  fillCircle,
  fillPath,
  fillRoundedRect,
  strokePath
} from '../drawing/shapes';

import { PALETTES } from './palettes';
import {
  COVER_SIZE,
  type CoverDesign,
  type DrawCover,
  drawCrescent,
  drawHill,
  drawMountains,
  drawPine,
  drawWater,
  getLandColor
} from './scenery';
import { drawRainfall } from './sounds';

const drawMailBoat: DrawCover = (cover) => {
  const { context } = cover;
  drawMoon(context, [372, 108], 36);
  fillPath(context, 'M-10,290 V190 C70,140 150,190 210,225 S320,270 350,290Z', '#25524F');
  drawWater(cover, 288, 385);
  strokePath(context, 'M272,340 V178', COLORS.ink, 6);
  strokePath(context, 'M272,186 L376,318', addAlpha(COLORS.ink, 0.6), 2);
  drawMoon(context, [272, 174], 9);
  fillRoundedRect(context, [140, 262, 104, 84], 6, COLORS.ink);
  fillRoundedRect(context, [130, 252, 124, 16], 6, COLORS.coral);
  for (const x of [156, 200]) fillRoundedRect(context, [x, 282, 30, 30], 5, '#F0A94A');
  const deck = 'M92,334 Q250,348 384,314';
  fillPath(context, `${deck} Q370,385 325,410 H125 Q98,380 92,334Z`, '#5C9BE8');
  strokePath(context, deck, COLORS.ink, 8);
  fillPath(
    context,
    formatWaveArea(context, { y: 398, amplitude: 8, wavelength: 170, phase: 0 }),
    getLandColor(cover, 0.7)
  );
};

const drawGoose: DrawCover = (cover) => {
  const { context } = cover;
  const pears: Point[] = [
    [48, 140],
    [112, 92],
    [165, 160],
    [98, 196]
  ];
  drawCrescent(context, [400, 80], 28);
  drawHill(cover, 335, 0.2);
  strokePath(context, 'M98,420 Q110,320 100,210', getLandColor(cover, 0.9), 22);
  fillPath(
    context,
    formatCircle([105, 125], 80) + formatCircle([48, 180], 66) + formatCircle([150, 182], 62),
    getLandColor(cover, 0.6)
  );
  for (const [x, y] of pears) fillPath(context, formatCircle([x, y], 12) + formatCircle([x, y - 13], 7), COLORS.lamp);
  drawHill(cover, 405, 0.9);
  strokePath(context, 'M268,385 V432 h20 M300,385 V428 h20', '#F0A04A', 8);
  fillPath(context, 'M370,176 L412,196 L368,204Z', '#F0A04A');
  fillPath(
    context,
    'M160,290 C215,312 262,272 318,292 C338,262 312,228 320,192 C326,158 372,158 376,188 C378,206 362,208 356,214 C354,250 384,285 374,332 C362,402 200,428 160,290Z',
    '#FBF3E4'
  );
  strokePath(context, 'M215,328 C245,370 305,366 322,330', '#D9CDB8', 6);
  fillCircle(context, [356, 185], 4, COLORS.night);
};

const drawUmbrella: DrawCover = (cover) => {
  const { context, random } = cover;
  for (let x = -10; x < COVER_SIZE; x += 70) {
    const top = random.nextFloat(290, 350);
    fillRoundedRect(context, [x, top, 66, 160], 3, getLandColor(cover, 0.55));
    fillRoundedRect(context, [x + random.pickItem([12, 38]), top + 22, 14, 20], 2, addAlpha(COLORS.lamp, 0.8));
  }
  fillRoundedRect(context, [0, 420, COVER_SIZE, 60], 0, getLandColor(cover, 1));
  drawRainfall(cover, 20, 0.3);
  drawTransformed(context, { origin: [240, 235], rotation: 12 }, () => {
    drawGlow(context, [0, 20], 210, COLORS.lamp, 0.4);
    strokePath(context, 'M0,-142 V140 a24,24 0 0 1 -48,0', COLORS.moon, 10);
    fillPath(context, 'M-156,0 C-146,-168 146,-168 156,0 Q104,-34 52,0 Q0,-34 -52,0 Q-104,-34 -156,0Z', COLORS.lamp);
    fillPath(context, 'M0,-126 Q54,-90 52,0 Q0,-34 -52,0 Q-54,-90 0,-126Z', COLORS.moon);
  });
};

const drawTerraces: DrawCover = (cover) => {
  const { context } = cover;
  drawMoon(context, [385, 120], 36);
  drawMountains(cover, 350, 0);
  for (let index = 0; index < 4; index++) {
    const [right, top] = [215 + 72 * index, 205 + 70 * index];
    fillRoundedRect(context, [-30, top, right + 30, 320], 20, getLandColor(cover, 0.35 + 0.2 * index));
    strokePath(context, `M0,${top} H${right - 72}`, '#6FA877', 11);
    strokePath(context, `M${right - 68},${top} h46 q22,0 24,24 v44`, COLORS.sea, 11);
    for (let x = 34; index > 0 && x < right - 90; x += 52) {
      fillPath(context, `M${x},${top} q-24,-8 -20,-30 q18,4 20,22 q2,-18 20,-22 q4,22 -20,30Z`, '#8FC68A');
    }
  }
  strokePath(context, 'M92,200 V140', '#E0B48A', 10);
  fillCircle(context, [92, 108], 52, '#8FC68A');
  strokePath(context, 'M70,100 v2 M104,84 v2 M108,124 v2', COLORS.moon, 15);
};

const drawMendedJumper: DrawCover = (cover) => {
  const { context } = cover;
  fillRoundedRect(context, [0, 0, COVER_SIZE, COVER_SIZE], 0, getLandColor(cover, 0.75));
  const lampLight = createVerticalGradient(context, 90, COVER_SIZE, [
    addAlpha(COLORS.lamp, 0.5),
    addAlpha(COLORS.lamp, 0.04)
  ]);
  fillPath(context, 'M190,96 H290 L480,480 H0Z', lampLight);
  drawMoon(context, [240, 98], 18);
  fillPath(context, 'M237,0 h6 V48 Q290,52 296,98 H184 Q190,52 237,48Z', COLORS.lamp);
  fillPath(
    context,
    'M208,182 Q240,208 272,182 L318,196 Q338,204 346,228 L388,346 L348,360 L312,272 V400 H168 V272 L132,360 L92,346 L134,228 Q142,204 162,196Z',
    '#E8695C'
  );
  strokePath(context, 'M208,184 Q240,212 272,184 M172,396 H308 M98,344 L130,355 M382,344 L350,355', '#BC4B48', 12);
  strokePath(
    context,
    'M326,272 l30,-11 M330,283 l30,-11 M334,294 l30,-11 M330,266 l11,31 M340,262 l11,31 M350,258 l11,31',
    COLORS.moon,
    4
  );
  strokePath(context, 'M362,284 C440,290 380,370 408,410', COLORS.moon, 3);
  fillCircle(context, [404, 426], 30, COLORS.moon);
  strokePath(context, 'M382,414 q26,0 42,26 M394,402 q22,2 36,22 M378,428 q20,2 32,22', '#DDB47A', 3);
};

/** A cottage with its lights on. */
export const drawStoryCover: DrawCover = (cover) => {
  const { context } = cover;
  drawCrescent(context, [385, 88], 32);
  drawMountains(cover, 275, 0.2);
  drawPine(context, [58, 385], 1.9, getLandColor(cover, 0.9));
  drawPine(context, [428, 385], 1.5, getLandColor(cover, 0.9));
  const snow = formatWaveArea(context, { y: 378, amplitude: 8, wavelength: 520, phase: 0.3 });
  fillPath(context, snow, createVerticalGradient(context, 370, COVER_SIZE, ['#B7CFEA', cover.palette.horizon]));
  fillPath(context, 'M128,398 V290 L240,204 L292,244 V204 H320 V266 L352,290 V398Z', '#4B3538');
  strokePath(context, 'M108,300 L240,198 L372,300', COLORS.ink, 22);
  drawGlow(context, [215, 365], 130, COLORS.lamp, 0.55);
  fillPath(context, 'M186,398 H244 L276,470 H130Z', addAlpha(COLORS.moon, 0.4));
  fillPath(context, 'M186,398 V332 H244 V398Z M280,322 h40 v38 h-40Z', COLORS.lamp);
  strokePath(context, 'M174,328 H256', '#8E6248', 16);
};

export const STORY_DESIGNS: Record<string, CoverDesign> = {
  'yesterdays-sea': { palette: PALETTES.teal, draw: drawMailBoat },
  'the-orchard-goose': { palette: PALETTES.green, draw: drawGoose },
  'lost-property': { palette: PALETTES.indigo, draw: drawUmbrella },
  'the-top-garden': { palette: PALETTES.terracotta, draw: drawTerraces },
  'sound-cloth': { palette: PALETTES.violet, draw: drawMendedJumper },
  'the-low-beam': { palette: PALETTES.blue, draw: drawStoryCover }
};
