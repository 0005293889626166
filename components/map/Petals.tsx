import { Path } from 'react-native-svg';
import { COLORS } from '@/constants/tokens';
import { PATTERNS, type PatternScores } from '@leeward/domain';

import { createPetalPath } from './petalLayout';

/** One petal for each pattern, around the origin of the enclosing SVG. */
export const Petals = ({ scores }: { scores: PatternScores }) =>
  PATTERNS.map((pattern, index) => (
    <Path
      key={pattern}
      d={createPetalPath(scores[pattern])}
      fill={COLORS[pattern]}
      transform={`rotate(${index * 90})`}
    />
  ));
