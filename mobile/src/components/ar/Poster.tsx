import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { sectionKinds } from '../../config/kinds';
import { outlines, scenery } from '../../styles/scenery';
import { space } from '../../styles/theme';
import { KindDisc } from '../common';

const PINS = [
  { kind: sectionKinds.ecology, left: '17%', size: 32, stem: 46 },
  { kind: sectionKinds.performance, left: '43%', size: 42, stem: 26 },
  { kind: sectionKinds.fun, left: '70%', size: 28, stem: 58 },
] as const;
const TREES = Array.from({ length: 22 }, (_, index) => ({
  x: index * 17 + ((index * 7) % 9),
  scale: 0.5 + ((index * 5) % 7) / 18,
}));
const VIEWFINDER =
  'M38 44V30q0-8 8-8h14M322 44V30q0-8-8-8h-14M38 176v14q0 8 8 8h14M322 176v14q0 8-8 8h-14';

/** What AR Scan will look like, shown before the camera is asked for. */
export function Poster() {
  return (
    <View style={styles.poster} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 220"
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d="M0 0H360V140H0Z" fill={scenery.sky[1]} />
        <Circle cx={120} cy={88} r={26} fill={scenery.sky[3]} />
        <Path
          d="M0 96Q60 74 130 100T260 92T360 88V140H0Z"
          fill={scenery.hills}
        />
        {TREES.map(({ x, scale }, index) => (
          <G key={x} transform={`translate(${x} 132) scale(${scale})`}>
            <Path d={outlines.spruce} fill={scenery.spruces[index % 3]} />
            <Circle cx={-12} cy={-8} r={15} fill={scenery.crowns[index % 5]} />
          </G>
        ))}
        <Path d="M0 132H360V220H0Z" fill={scenery.water[2]} />
        <Path
          d={outlines.swan}
          transform="translate(240 172) scale(1.2)"
          fill={scenery.paper}
        />
        <Path
          d="M0 178Q90 168 180 198T360 190V220H0Z"
          fill={scenery.lawns[1]}
        />
        <G fill="none" stroke={scenery.paper} strokeLinecap="round">
          <Path
            d="M70 148h34M150 160h44M268 148h28M214 177h52"
            strokeWidth={1.5}
            opacity={0.4}
          />
          <Path d={VIEWFINDER} strokeWidth={3} />
        </G>
      </Svg>
      {PINS.map(({ kind, left, size, stem }) => (
        <View key={left} style={[styles.pin, { left }]}>
          <View style={styles.head}>
            <KindDisc {...kind} size={size} />
          </View>
          <View style={[styles.stem, { height: stem }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    alignSelf: 'stretch',
    height: 220,
    borderRadius: space.lg,
    overflow: 'hidden',
  },
  pin: { position: 'absolute', bottom: '39%', alignItems: 'center' },
  head: { padding: 3, borderRadius: space.xl, backgroundColor: scenery.paper },
  stem: { width: 2, backgroundColor: scenery.paper },
});
