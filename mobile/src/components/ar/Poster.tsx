import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { sectionKinds } from '../../config/kinds';
import { outlines, scenery } from '../../styles/scenery';
import { space } from '../../styles/theme';
import { KindDisc } from '../common';

const PINS = [
  { kind: sectionKinds.ecology, left: '13%', size: 38, height: '27%' },
  { kind: sectionKinds.play, left: '34%', size: 30, height: '38%' },
  { kind: sectionKinds.performance, left: '50%', size: 48, height: '24%' },
  { kind: sectionKinds.fun, left: '76%', size: 34, height: '33%' },
] as const;
const TREES = Array.from({ length: 22 }, (_, index) => (
  <G
    key={index}
    transform={`translate(${index * 17 + ((index * 7) % 9)} 0) scale(${0.5 + ((index * 5) % 7) / 18})`}
  >
    <Path d={outlines.spruce} fill={scenery.spruces[index % 3]} />
    <Path d="M-25 0a15 15 0 1 1 26 0Z" fill={scenery.crowns[index % 5]} />
  </G>
));

const fade = (id: 'sky' | 'water') => (
  <LinearGradient id={id} x2={0} y2={1}>
    {scenery[id].map((colour, index, { length }) => (
      <Stop key={colour} offset={index / (length - 1)} stopColor={colour} />
    ))}
  </LinearGradient>
);

/** Stands in for the camera's picture, as tall as there is room for. Its children sit at its foot. */
export function Poster({ children }: PropsWithChildren) {
  return (
    <View style={styles.poster}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        {/* The horizon, y = 0, stays half-way up however the picture is cropped. */}
        <Svg
          width="100%"
          height="100%"
          viewBox="0 -220 360 440"
          preserveAspectRatio="xMidYMid slice"
        >
          <Defs>
            {fade('sky')}
            {fade('water')}
          </Defs>
          <Path d="M0-220H360V0H0Z" fill="url(#sky)" />
          <Circle cx={248} cy={-52} r={28} fill={scenery.sunGlow[0]} />
          <G fill={scenery.paper} opacity={0.35}>
            <Path d={outlines.cloud} transform="translate(52 -150) scale(.7)" />
            <Path
              d={outlines.cloud}
              transform="translate(300 -100) scale(.9)"
            />
          </G>
          <Path
            d="M0-36Q60-58 130-32T260-40T360-44V0H0Z"
            fill={scenery.hills}
          />
          {TREES}
          <Path d="M0 0H360V150H0Z" fill="url(#water)" />
          <G transform="scale(1 -.8)" opacity={0.25}>
            {TREES}
          </G>
          <Path
            d="M60 44h34M130 70h44M292 40h28M216 62h56M30 84h40"
            stroke={scenery.ripple}
            strokeLinecap="round"
            opacity={0.5}
          />
          <Path
            d={outlines.swan}
            transform="translate(244 58) scale(1.2)"
            fill={scenery.paper}
          />
          {scenery.lawns.map((lawn, step) => (
            <Path
              key={lawn}
              d={`M0 ${104 + 26 * step}q90 ${8 * step - 10} 180 ${20 - 6 * step}t180-8V220H0Z`}
              fill={lawn}
            />
          ))}
        </Svg>
        {PINS.map(({ kind, left, size, height }) => (
          <View key={left} style={[styles.pin, { left, height }]}>
            <View style={styles.head}>
              <KindDisc {...kind} size={size} />
            </View>
            <View style={styles.stem} />
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    flexGrow: 1,
    minHeight: 200,
    justifyContent: 'flex-end',
    padding: space.sm,
    borderRadius: space.lg,
    overflow: 'hidden',
  },
  pin: { position: 'absolute', bottom: '50%', alignItems: 'center' },
  head: { padding: 3, borderRadius: space.xl, backgroundColor: scenery.paper },
  stem: { flex: 1, width: 2, backgroundColor: scenery.paper },
});
