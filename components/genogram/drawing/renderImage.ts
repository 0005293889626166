import { i18n } from '@/locales/i18n';
import { createDiagramLines, type Genogram, type GenogramHighlight, getDiagramBounds } from '@leeward/domain';

import { describeHighlight } from '../descriptions';

import { createScene } from './createScene';
import { rasterizeArea } from './images';
import { LEGEND_SECTIONS, SAMPLE_SIZE } from './legend';
import { paintScene } from './paintScene';
import type { Label, LayOutText, Scene, TextRun } from './types';

const MARGIN = 48;
const TITLE_HEIGHT = 64;
const LEGEND_COLUMN_WIDTH = 200;
const LEGEND_ROW_HEIGHT = 40;
const LEGEND_SAMPLE_SCALE = 0.6;
const LEGEND_WIDTH = LEGEND_SECTIONS.length * LEGEND_COLUMN_WIDTH;
const LEGEND_HEIGHT = (1 + Math.max(...LEGEND_SECTIONS.map(({ entries }) => entries.length))) * LEGEND_ROW_HEIGHT;
const MAX_PIXELS_PER_UNIT = 2;
// 96 MB of RGBA, which a phone can allocate.
const MAX_PIXEL_COUNT = 24_000_000;

type PositionedScene = Partial<Scene> & { x: number; y: number; scale?: number };

const createCaption = (text: string, fontSize: number, color: TextRun['color'], maxWidth: number): Label[] => [
  { x: 0, y: 0, align: 'left', runs: [{ text, color, fontSize, lineHeight: fontSize + 6, maxWidth, maxLineCount: 1 }] }
];

const createLegendScenes = (top: number): PositionedScene[] =>
  LEGEND_SECTIONS.flatMap(({ key: sectionKey, entries }, columnIndex) => {
    const x = MARGIN + columnIndex * LEGEND_COLUMN_WIDTH;
    const sampleWidth = SAMPLE_SIZE * LEGEND_SAMPLE_SCALE;
    const textOffset = sampleWidth + 10;
    const heading = i18n.t(`legend.${sectionKey}`, { ns: 'genogram' }).toUpperCase();
    return [
      { x, y: top, labels: createCaption(heading, 12, 'mist', LEGEND_COLUMN_WIDTH) },
      ...entries.flatMap(({ key, shapes }, rowIndex) => {
        const y = top + (rowIndex + 1.25) * LEGEND_ROW_HEIGHT;
        const text = i18n.t(`legend.${key}`, { ns: 'genogram' });
        return [
          { x: x + sampleWidth / 2, y, scale: LEGEND_SAMPLE_SCALE, symbols: shapes },
          { x: x + textOffset, y: y - 10, labels: createCaption(text, 14, 'ink', LEGEND_COLUMN_WIDTH - textOffset) }
        ];
      })
    ];
  });

/** Returns a PNG of the whole genogram with a title and the legend. Notes and traits are not in it. */
export const renderImage = (genogram: Genogram, layOutText: LayOutText, highlight?: GenogramHighlight): Uint8Array => {
  const lines = createDiagramLines(genogram);
  const bounds = getDiagramBounds(genogram.people, lines);
  const width = Math.max(bounds.width, LEGEND_WIDTH) + 2 * MARGIN;
  const legendTop = MARGIN + TITLE_HEIGHT + bounds.height + MARGIN;
  const height = legendTop + LEGEND_HEIGHT + MARGIN;
  const title = [i18n.t('title', { ns: 'genogram' }), ...(highlight ? [describeHighlight(highlight)] : [])].join(' · ');
  const scenes: PositionedScene[] = [
    { x: MARGIN, y: MARGIN, labels: createCaption(title, 26, 'ink', LEGEND_WIDTH) },
    {
      x: (width - bounds.width) / 2 - bounds.x,
      y: MARGIN + TITLE_HEIGHT - bounds.y,
      ...createScene(genogram.people, lines, highlight?.personIds)
    },
    ...createLegendScenes(legendTop)
  ];

  const pixelsPerUnit = Math.min(MAX_PIXELS_PER_UNIT, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
  const image = rasterizeArea({ x: 0, y: 0, width, height }, pixelsPerUnit, (canvas) => {
    for (const { x, y, scale = 1, ...layers } of scenes) {
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(scale, scale);
      paintScene(canvas, { lines: [], labels: [], symbols: [], ...layers }, layOutText);
      canvas.restore();
    }
  });
  const pngBytes = image.encodeToBytes();
  image.dispose();
  return pngBytes;
};
