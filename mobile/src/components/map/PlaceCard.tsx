import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { ColouredKind } from '../../config/kinds';
import { layout } from '../../styles/layout';
import { radius, space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { IconButton, KindDisc, Txt } from '../common';

interface Props {
  name: string;
  kind: ColouredKind;
  detail: string;
  onClose(): void;
}

/** What rises from the foot of the map when a pin is tapped. The map stays usable behind it. */
export function PlaceCard({
  name,
  kind,
  detail,
  onClose,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const below = useSharedValue(2 * space.xl);
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: below.value }],
  }));
  useEffect(() => below.set(withTiming(0, { duration: 180 })), [below]);
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${name}, ${detail}`),
    [name, detail],
  );

  return (
    <Animated.View
      role="dialog"
      aria-label={name}
      onAccessibilityEscape={onClose}
      style={[styles.card, rising]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        <View style={styles.header}>
          <KindDisc icon={kind.icon} color={kind.color} />
          <View style={layout.fill}>
            <Txt variant="heading" role="heading">
              {name}
            </Txt>
            <Txt variant="small" tone="quiet">
              {detail}
            </Txt>
          </View>
          <IconButton
            icon="close"
            label="Close"
            tone="quiet"
            onPress={onClose}
            style={styles.close}
          />
        </View>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = themed(palette => ({
  card: {
    flexShrink: 1,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
    overflow: 'hidden',
  },
  body: { gap: 12, padding: 12 },
  header: { flexDirection: 'row', gap: 12 },
  close: { margin: -space.xs },
}));
