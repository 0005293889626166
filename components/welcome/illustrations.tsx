import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Petals } from '@/components/map/Petals';
import { PersonFigure } from '@/components/ui/PersonFigure';
import { COLORS } from '@/constants/tokens';

const STROKE = { fill: 'none', stroke: COLORS.moon, strokeWidth: 2.5, strokeLinecap: 'round' } as const;
const EXAMPLE_SCORES = { fight: 76, flight: 48, freeze: 38, fawn: 60 };

// Extends past the viewBox, to reach the edges of a wide card.
const GROUND_PATH = 'M-400 310H-60C40 310 80 278 160 278S280 310 380 310H720V321H-400Z';

const Frame = ({ children }: { children: ReactNode }) => (
  <Svg width="100%" height="100%" viewBox="0 0 320 320" preserveAspectRatio="xMidYMax meet">
    {children}
  </Svg>
);

export const MapIllustration = () => (
  <Frame>
    <G transform="translate(160 102)">
      {[30, 58, 86].map((radius) => (
        <Circle
          key={radius}
          r={radius}
          fill={COLORS.night}
          fillOpacity={0.2}
          stroke={COLORS.moon}
          strokeOpacity={0.35}
        />
      ))}
      <Petals scores={EXAMPLE_SCORES} />
    </G>
    <PersonFigure x={112} y={286} color="sea" tilt={4} />
    <Path {...STROKE} strokeWidth={4} d="M204 286V202" />
    <Path d="M198 207H234L242 213L234 219H198Z" fill={COLORS.fight} />
    <Path d="M210 222H176L168 228L176 234H210Z" fill={COLORS.flight} />
    <Path d="M198 237H228L236 243L228 249H198Z" fill={COLORS.freeze} />
    <Path d="M210 252H182L174 258L182 264H210Z" fill={COLORS.fawn} />
    <Path d={GROUND_PATH} fill={COLORS.surface} />
  </Frame>
);

export const CalmIllustration = () => (
  <Frame>
    <Path d="M244 78L-400-70V190Z" fill={COLORS.lamp} opacity={0.16} />
    <Circle cx={244} cy={78} r={30} fill={COLORS.lamp} opacity={0.2} />
    <Path d="M-400 246H720V321H-400Z" fill={COLORS.raised} />
    <Path d="M232 94H256L266 214H222Z" fill={COLORS.ink} />
    <Path d="M230 118H258L260 142H228ZM226 166H262L264 190H224Z" fill={COLORS.fight} />
    <Path d="M234 68H254V90H234Z" fill={COLORS.moon} />
    <Path d="M228 68L244 50L260 68ZM226 89H262V95H226Z" fill={COLORS.night} />
    <Path d="M150 321C186 300 180 214 230 206S330 216 720 236V321Z" fill={COLORS.surface} />
    <Path d="M86 166C108 186 120 216 122 246H86Z" fill={COLORS.moon} />
    <Path d="M80 184V246H46Z" fill={COLORS.lamp} />
    <Path d="M38 253H132C126 266 118 272 108 272H60C50 272 42 266 38 253Z" fill={COLORS.sea} />
    <Path {...STROKE} opacity={0.35} d="M50 282H120M66 292H106M78 302H94M8 268H24M142 264H158" />
  </Frame>
);

export const TogetherIllustration = () => (
  <Frame>
    <Path
      d="M62 76H142A20 20 0 0 1 162 96V116A20 20 0 0 1 142 136H104L82 158V136H62A20 20 0 0 1 42 116V96A20 20 0 0 1 62 76Z"
      fill={COLORS.moon}
    />
    <Path {...STROKE} stroke={COLORS.raised} strokeWidth={4} d="M66 98H138M66 114H116" />
    <Path
      d="M204 122H252A20 20 0 0 1 272 142V156A20 20 0 0 1 252 176H242V196L222 176H204A20 20 0 0 1 184 156V142A20 20 0 0 1 204 122Z"
      fill={COLORS.ink}
    />
    <Path d="M228 164C200 146 216 126 228 141C240 126 256 146 228 164Z" fill={COLORS.fight} />
    {[34, 56].map((radius) => (
      <Circle key={radius} cx={160} cy={256} r={radius} fill={COLORS.lamp} opacity={0.12} />
    ))}
    <PersonFigure x={88} y={290} color="sea" tilt={7} />
    <PersonFigure x={232} y={290} color="fawn" tilt={-7} />
    <Path d={GROUND_PATH} fill={COLORS.surface} />
    <Path d="M160 222C166 238 180 244 178 260C176 280 144 280 142 260C141 246 158 240 160 222Z" fill={COLORS.fight} />
    <Path d="M160 246C176 262 168 274 160 274S146 262 160 246Z" fill={COLORS.moon} />
    <Path {...STROKE} stroke={COLORS.lamp} strokeWidth={5} d="M142 276L178 284M178 276L142 284" />
  </Frame>
);
