import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { MARK_SIZES, type MapColors } from './mapDrawing';

const SIDE = MARK_SIZES.cluster;
const MIDDLE = SIDE / 2;
const RIM_RADIUS = MIDDLE - MARK_SIZES.outline - MARK_SIZES.rim / 2;
const RIM_LENGTH = 2 * Math.PI * RIM_RADIUS;

interface Props {
  count: number;
  rim?: string[];
  colors: MapColors;
}

export function NativeCluster({ count, rim = [], colors }: Props) {
  return (
    <View style={styles.cluster}>
      <Svg width={SIDE} height={SIDE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={MIDDLE}
          cy={MIDDLE}
          r={MIDDLE - MARK_SIZES.outline / 2}
          fill={colors.onPin}
          stroke={colors.outline}
          strokeWidth={MARK_SIZES.outline}
        />
        {rim.map((color, index) => (
          <Circle
            key={color}
            cx={MIDDLE}
            cy={MIDDLE}
            r={RIM_RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={MARK_SIZES.rim}
            strokeDasharray={[RIM_LENGTH / rim.length, RIM_LENGTH]}
            transform={`rotate(${(360 * index) / rim.length - 90} ${MIDDLE} ${MIDDLE})`}
          />
        ))}
      </Svg>
      <Text
        allowFontScaling={false}
        style={[styles.count, { color: colors.onCluster }]}
      >
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontSize: 13, fontWeight: '700' },
});
