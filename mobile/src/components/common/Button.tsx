import { ActivityIndicator } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, space, TARGET } from '../../styles/theme';
import { themed, usePalette } from '../../styles/themed';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';
import { Txt } from './Txt';

const tones = {
  filled: 'onBrand',
  outlined: 'brandText',
  plain: 'brandText',
  danger: 'onAccent',
} as const;

interface Props extends Omit<TouchProps, 'children'> {
  variant?: keyof typeof tones;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  variant = 'filled',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const tone = tones[variant];
  const color = usePalette()[tone];
  return (
    <Touch
      style={[styles.button, styles[variant], style]}
      disabled={disabled || busy}
      aria-busy={busy}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Txt variant="button" tone={tone} centred style={layout.shrink}>
        {rest.label}
      </Txt>
    </Touch>
  );
}

const useStyles = themed(palette => ({
  button: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  filled: { backgroundColor: palette.brand },
  outlined: {
    borderWidth: 1.5,
    borderColor: palette.brandText,
    backgroundColor: palette.page,
  },
  plain: { paddingHorizontal: space.sm },
  danger: { backgroundColor: palette.dangerFill },
}));
