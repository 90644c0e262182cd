import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  keptInFrame,
  NO_ZOOM,
  zoomedAbout,
  type Size,
  type Zoom,
} from './gestureMath';
import { GLIDE } from './Pager';

export const ZOOM_STEP = 2.5;
const BARELY_ZOOMED = 1.05;

/** Pinch, double tap and drag for a picture fitted into a frame. */
export function useZoom({ width, height }: Size, frame: Size) {
  const zoom = useSharedValue({ ...NO_ZOOM });
  const [restingScale, setRestingScale] = useState(1);
  const picture = { width, height };

  const about = (factor: number, x: number, y: number) => {
    'worklet';
    const next = zoomedAbout(
      zoom.get(),
      factor,
      x - frame.width / 2,
      y - frame.height / 2,
    );
    return keptInFrame(next, picture, frame);
  };
  const glideTo = (next: Zoom) => {
    'worklet';
    zoom.set(withTiming({ ...next }, GLIDE));
    scheduleOnRN(setRestingScale, next.scale);
  };

  const pinch = usePinchGesture({
    testID: 'pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoom.set(about(scaleChange, focalX, focalY));
    },
    onDeactivate: () => {
      'worklet';
      glideTo(zoom.get().scale < BARELY_ZOOMED ? NO_ZOOM : zoom.get());
    },
  });
  const drag = usePanGesture({
    enabled: restingScale > 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = zoom.get();
      zoom.set(
        keptInFrame({ scale, x: x + changeX, y: y + changeY }, picture, frame),
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 30,
    onActivate: ({ x, y }) => {
      'worklet';
      glideTo(zoom.get().scale > 1 ? NO_ZOOM : about(ZOOM_STEP, x, y));
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, drag, doubleTap),
    scale: restingScale,
    style: useAnimatedStyle(() => {
      const { scale, x, y } = zoom.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    /** Counts from where the last glide will end, so that quick presses add up. */
    zoomBy: (factor: number) =>
      glideTo(
        restingScale * factor < BARELY_ZOOMED
          ? NO_ZOOM
          : about(
              (factor * restingScale) / zoom.get().scale,
              frame.width / 2,
              frame.height / 2,
            ),
      ),
    reset() {
      zoom.set({ ...NO_ZOOM });
      setRestingScale(1);
    },
  };
}
