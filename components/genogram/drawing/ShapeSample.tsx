import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SAMPLE_SIZE } from './legend';
import { createSymbolShapes, type SymbolFields } from './shapes';
import type { Shape } from './types';

const VIEW_BOX = [-SAMPLE_SIZE / 2, -SAMPLE_SIZE / 2, SAMPLE_SIZE, SAMPLE_SIZE].join(' ');
const DISPLAY_SIZE = 40;

export const ShapeSample = ({ shapes }: { shapes: Shape[] }) => (
  <View aria-hidden>
    <Svg width={DISPLAY_SIZE} height={DISPLAY_SIZE} viewBox={VIEW_BOX}>
      {shapes.map(({ path, fill = 'none', stroke, strokeWidth, dash }, index) => (
        <Path key={index} d={path} fill={fill} stroke={stroke} strokeWidth={strokeWidth} strokeDasharray={dash} />
      ))}
    </Svg>
  </View>
);

export const PersonSymbol = ({ person }: { person: SymbolFields }) => (
  <ShapeSample shapes={createSymbolShapes(person, { x: 0, y: 0 })} />
);
