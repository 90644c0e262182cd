import { TARGET_GRID, type TargetCell } from '@park-guide/core';
import { View } from 'react-native';
import { space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Icon, Touch } from '../common';

const SIZE = 56;

const middleOf = (index: number, count: number) =>
  `${((index + 0.5) / count) * 100}%` as const;

export function Targets({
  targets,
  onHit,
}: {
  targets: TargetCell[];
  onHit(index: number): void;
}) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {targets.map(({ column, row }, index) => (
        <Touch
          key={`${column},${row}`}
          label={`Target ${index + 1}`}
          onPress={() => onHit(index)}
          style={[
            styles.target,
            {
              left: middleOf(column, TARGET_GRID.columns),
              top: middleOf(row, TARGET_GRID.rows),
            },
          ]}
        >
          <Icon name="star" size={32} tone="onBrand" />
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themed(palette => ({
  field: { flex: 1, margin: space.sm },
  target: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    margin: -SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    borderWidth: 3,
    borderColor: palette.onStage,
    backgroundColor: palette.brand,
  },
}));
