import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLayout } from '../../hooks/useLayout';
import { space } from '../../styles/theme';
import { pageAfterSwipe, resisted } from './gestureMath';

export const GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };

interface Props {
  count: number;
  index: number;
  onIndex(index: number): void;
  renderPage(index: number): ReactNode;
  onTap?(): void;
  locked?: boolean;
}

/** Pages that follow a swipe. Only the one in view and its neighbours are mounted. */
export function Pager({
  count,
  index,
  onIndex,
  renderPage,
  onTap,
  locked,
}: Props) {
  const [frame, onLayout] = useLayout();
  const stride = frame.width + space.sm;
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, GLIDE)), [index, position]);

  const swipe = usePanGesture({
    testID: 'swipe',
    enabled: !locked && count > 1,
    maxPointers: 1,
    activeOffsetX: [-10, 10],
    failOffsetY: [-20, 20],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(resisted(index - translationX / stride, count));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const next = canceled
        ? index
        : pageAfterSwipe(
            index,
            count,
            index - translationX / stride,
            -velocityX / stride,
          );
      position.set(withTiming(next, GLIDE));
      scheduleOnRN(onIndex, next);
    },
  });
  const tap = useTapGesture({
    enabled: Boolean(onTap),
    maxDistance: 10,
    onActivate: () => {
      'worklet';
      if (onTap) {
        scheduleOnRN(onTap);
      }
    },
  });

  return (
    <GestureDetector
      gesture={useCompetingGestures(swipe, tap)}
      touchAction={onTap ? 'pan-y' : 'none'}
    >
      <View collapsable={false} onLayout={onLayout} style={styles.frame}>
        {[index - 1, index, index + 1]
          .filter(page => page >= 0 && page < count)
          .map(page => (
            <Page
              key={page}
              page={page}
              shown={page === index}
              position={position}
              stride={stride}
            >
              {renderPage(page)}
            </Page>
          ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  page: number;
  shown: boolean;
  position: SharedValue<number>;
  stride: number;
}

function Page({
  page,
  shown,
  position,
  stride,
  children,
}: PropsWithChildren<PageProps>) {
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: (page - position.get()) * stride }],
  }));
  return (
    <Animated.View
      aria-hidden={!shown}
      style={[StyleSheet.absoluteFill, placed]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
