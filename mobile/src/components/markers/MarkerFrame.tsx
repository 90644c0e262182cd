import type { MarkerDesign } from '@park-guide/core';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { markerColors } from '../../styles/markerColors';
import { palettes } from '../../styles/theme';

/** In dp. A marker fits the narrowest phone, since it is captured as it is shown. */
export const MARKER = { width: 288, height: 384 };
/** The white field that holds the code. Nothing is drawn over it. */
export const FIELD = { x: 42, y: 104, width: 204, height: 236 };

const swell = (top: number, shift: number) =>
  `M${-shift} ${top}q24 -16 48 0${'t48 0'.repeat(7)}V384H${-shift}Z`;

/** Each leaf's stalk end, its turn in degrees, its scale and its shade. */
const LEAVES = [
  [40, 215, -28, 0.85, 0],
  [248, 190, 26, 0.8, 0],
  [44, 290, -38, 1, 1],
  [244, 268, 36, 1, 1],
  [20, 392, -4, 1.35, 2],
  [268, 392, 6, 1.45, 2],
  [96, 396, 52, 0.95, 0],
  [196, 396, -50, 0.9, 1],
  [8, 388, 66, 1.15, 3],
  [282, 390, -64, 1.1, 3],
];

const drawings: Record<
  MarkerDesign,
  (shades: string[], ground: string) => ReactNode
> = {
  classic: ([accent, line]) => (
    <G fill="none" strokeLinecap="round">
      <Rect
        x={8}
        y={8}
        width={272}
        height={368}
        rx={22}
        stroke={line}
        strokeWidth={3}
      />
      <Path
        d="M32 136v-18q0 -20 20 -20h18M256 136v-18q0 -20 -20 -20h-18M32 312v18q0 20 20 20h18M256 312v18q0 20 -20 20h-18"
        stroke={accent}
        strokeWidth={7}
      />
    </G>
  ),
  wave: ([sun, ...waters]) => (
    <G>
      <Circle cx={244} cy={150} r={34} fill={sun} />
      {waters.map((fill, depth) => (
        <Path
          key={fill}
          d={swell(196 + depth * 55, (depth * 37) % 96)}
          fill={fill}
        />
      ))}
    </G>
  ),
  leaf: (greens, ground) =>
    LEAVES.map(([x, y, turn, scale, shade], index) => (
      <G
        key={index}
        transform={`translate(${x} ${y}) rotate(${turn}) scale(${scale})`}
      >
        <Path
          d="M0 0C-30 -22 -24 -62 0 -86C24 -62 30 -22 0 0Z"
          fill={greens[shade]}
        />
        <Path
          d="M0 -6V-66M0 -22l-11 -12M0 -22l11 -12M0 -40l-9 -11M0 -40l9 -11"
          fill="none"
          stroke={ground}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </G>
    )),
};

export function MarkerFrame({
  design,
  scale = 1,
}: {
  design: MarkerDesign;
  scale?: number;
}) {
  const { ground, shades } = markerColors[design];
  const { width, height } = MARKER;
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
    >
      <Rect width={width} height={height} fill={ground} />
      {drawings[design](shades, ground)}
      <Rect {...FIELD} rx={18} fill={palettes.light.paper} />
    </Svg>
  );
}
