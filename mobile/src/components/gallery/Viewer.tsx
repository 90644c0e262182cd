import { Modal, ScrollView, StatusBar, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { IconButton, Txt } from '../common';
import { MAX_SCALE } from './gestureMath';
import { Pager } from './Pager';
import { Picture } from './Picture';
import { describeSlide, placeOf, stepped, type Slides } from './slides';
import { useZoom, ZOOM_STEP } from './useZoom';

/** The gallery on the whole screen. Every gesture has a button too. */
export function Viewer({
  items,
  index,
  onIndex,
  onClose,
}: Slides & { onClose(): void }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [frame, onLayout] = useLayout();
  const zoom = useZoom(items[index], frame);
  const turnTo = (next: number) => {
    zoom.reset();
    onIndex(next);
  };
  const step = (by: number) => turnTo(stepped(items, index, by));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label="Pictures"
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}
      >
        <StatusBar barStyle="light-content" />
        <View style={styles.bar}>
          <IconButton
            icon="close"
            label="Close"
            tone="onStage"
            onPress={onClose}
          />
          <Txt
            variant="label"
            tone="onStage"
            aria-live="polite"
            style={layout.fill}
          >
            {placeOf(items, index)}
          </Txt>
          <IconButton
            icon="zoom-out"
            label="Zoom out"
            tone="onStage"
            disabled={zoom.scale <= 1}
            onPress={() => zoom.zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="zoom-in"
            label="Zoom in"
            tone="onStage"
            disabled={zoom.scale >= MAX_SCALE}
            onPress={() => zoom.zoomBy(ZOOM_STEP)}
          />
        </View>
        <GestureDetector gesture={zoom.gesture}>
          <View collapsable={false} onLayout={onLayout} style={styles.window}>
            <Animated.View style={[layout.fill, zoom.style]}>
              <Pager
                count={items.length}
                index={index}
                onIndex={turnTo}
                locked={zoom.scale > 1}
                renderPage={page => (
                  <Picture
                    media={items[page]}
                    size="full"
                    fit="contain"
                    label={describeSlide(items, page)}
                    style={layout.fill}
                  />
                )}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.bar, styles.foot]}>
          {items.length > 1 && (
            <IconButton
              icon="chevron-left"
              label="Previous picture"
              tone="onStage"
              onPress={() => step(-1)}
            />
          )}
          <ScrollView
            tabIndex={0}
            style={styles.caption}
            contentContainerStyle={styles.captionText}
          >
            <Txt variant="small" tone="onStage" centred>
              {items[index].altText}
            </Txt>
          </ScrollView>
          {items.length > 1 && (
            <IconButton
              icon="chevron-right"
              label="Next picture"
              tone="onStage"
              onPress={() => step(1)}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themed(palette => ({
  stage: { flex: 1, backgroundColor: palette.stage },
  window: { flex: 1, overflow: 'hidden' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
  },
  // A fixed height, so that the picture does not jump between captions.
  foot: { height: 104 },
  caption: { flex: 1, alignSelf: 'stretch' },
  captionText: { flexGrow: 1, justifyContent: 'center' },
}));
