import type { ColouredKind } from '../../config/kinds';
import { radius, space } from '../../styles/theme';
import { themed, usePalette } from '../../styles/themed';
import { KindDisc, Touch, Txt } from '../common';

interface Props extends ColouredKind {
  on: boolean;
  onPress(): void;
}

/** Shows or hides one kind of pin, and is the map's key to it. */
export function LayerChip({ label, icon, color, on, onPress }: Props) {
  const styles = useStyles();
  const { fieldBorder } = usePalette();
  return (
    <Touch
      role="checkbox"
      label={label}
      aria-checked={on}
      onPress={onPress}
      style={[styles.chip, on && styles.on]}
    >
      <KindDisc
        icon={on ? icon : 'visibility-off'}
        color={on ? color : fieldBorder}
        size={26}
      />
      <Txt variant="caption" tone={on ? 'text' : 'quiet'} centred>
        {label}
      </Txt>
    </Touch>
  );
}

const useStyles = themed(palette => ({
  chip: {
    flexGrow: 1,
    minWidth: '23%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
  },
  on: { borderColor: palette.brandText, backgroundColor: palette.brandTint },
}));
