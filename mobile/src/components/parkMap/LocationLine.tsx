import { formatDistance } from '@park-guide/core';
import { View } from 'react-native';
import { usePosition, type Position } from '../../context/PositionContext';
import { toast } from '../../lib/prompts';
import { layout } from '../../styles/layout';
import { radius, space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Button, Fact, Icon, Txt, type IconName } from '../common';

function describe({ fix, quality }: Position): {
  icon: IconName;
  text: string;
  doubtful?: boolean;
} {
  if (!fix) {
    return { icon: 'location-searching', text: 'Locating…' };
  }
  if (quality === 'old') {
    return {
      icon: 'history',
      text: 'Old position: waiting for GPS',
      doubtful: true,
    };
  }
  if (quality === 'approximate') {
    return {
      icon: 'gps-not-fixed',
      text: `Approximate position, ±${formatDistance(fix.accuracyM)}`,
      doubtful: true,
    };
  }
  return { icon: 'my-location', text: 'Distances from where you are' };
}

function turnOn({ status, request, openSettings }: Position) {
  if (status === 'denied') {
    void request();
  } else if (status === 'off') {
    toast("Switch on Location in this device's settings.");
  } else {
    void openSettings();
  }
}

/** How far to trust the distances, or how to get them. */
export function LocationLine() {
  const styles = useStyles();
  const position = usePosition({ ask: true });

  if (['denied', 'blocked', 'off'].includes(position.status)) {
    return (
      <View style={[layout.wrap, styles.offer]}>
        <View role="status" style={styles.reason}>
          <Fact icon="location-off" tone="text">
            {position.status === 'off'
              ? "Can't find where you are"
              : 'Distances need your location'}
          </Fact>
        </View>
        <Button
          variant="plain"
          label="Turn on"
          aria-label="Turn on location"
          onPress={() => turnOn(position)}
        />
      </View>
    );
  }

  // Always one line, so that a change of wording cannot push the rows.
  const { icon, text, doubtful } = describe(position);
  const tone = doubtful ? 'warning' : 'quiet';
  return (
    <View style={[layout.row, styles.line]}>
      <Icon name={icon} size={16} tone={tone} />
      <Txt
        variant="small"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={layout.shrink}
      >
        {text}
      </Txt>
    </View>
  );
}

const useStyles = themed(palette => ({
  line: { paddingHorizontal: space.md, paddingVertical: space.xs },
  offer: {
    marginHorizontal: space.md,
    marginVertical: space.xs,
    paddingLeft: 12,
    paddingRight: space.xs,
    gap: 0,
    borderRadius: radius.field,
    backgroundColor: palette.brandTint,
  },
  reason: { flexGrow: 1, flexBasis: 160, paddingVertical: space.sm },
}));
