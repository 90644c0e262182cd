import { TARGET, type Palette } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

interface Props extends Omit<TouchProps, 'children'> {
  icon: IconName;
  tone?: keyof Palette;
  /** On an opaque disc, for use over a map, picture or camera. */
  floating?: boolean;
}

export function IconButton({ icon, tone, floating, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touch
      style={[styles.button, floating && styles.floating, style]}
      {...rest}
    >
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

const useStyles = themed(palette => ({
  button: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    backgroundColor: palette.page,
    borderWidth: 1,
    borderColor: palette.border,
  },
}));
