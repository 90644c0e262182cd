import { View } from 'react-native';
import { radius, space, TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props<T extends string> {
  label: string;
  /** Each choice's label, by its value. */
  choices: Record<T, string>;
  value: T;
  onChange(value: NoInfer<T>): void;
}

/** A switch between a few views. */
export function Segments<T extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<T>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {(Object.keys(choices) as T[]).map(choice => (
        <Touch
          key={choice}
          role="tab"
          label={choices[choice]}
          aria-selected={choice === value}
          onPress={() => onChange(choice)}
          style={[styles.segment, choice === value && styles.chosen]}
        >
          <Txt
            variant="label"
            tone={choice === value ? 'onBrand' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {choices[choice]}
          </Txt>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themed(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TARGET / 2,
    backgroundColor: palette.quietTint,
  },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
    borderWidth: space.xs,
    borderColor: palette.quietTint,
  },
  chosen: { backgroundColor: palette.brand },
}));
