import type { LatLng, Walk } from '@park-guide/core';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { layout } from '../../styles/layout';
import { radius, space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { IconButton, Txt } from '../common';
import { HowFar } from './HowFar';

interface Props {
  name: string;
  emblem: ReactNode;
  detail: string;
  place: LatLng;
  walk: Walk | undefined;
  onClose(): void;
}

/** What rises from the foot of the map when a pin is tapped. The map stays usable behind it. */
export function PlaceCard({
  name,
  emblem,
  detail,
  place,
  walk,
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
          {emblem}
          <View style={layout.fill}>
            <Txt variant="heading" role="heading" numberOfLines={2}>
              {name}
            </Txt>
            <Txt variant="small" tone="quiet">
              {detail}
            </Txt>
            <HowFar place={place} walk={walk} />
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
  close: { margin: -space.sm },
}));
