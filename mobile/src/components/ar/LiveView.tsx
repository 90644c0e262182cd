import type { Post, Sight, Slot } from '@park-guide/core';
import { useCallback, useState } from 'react';
import { StatusBar, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePosition } from '../../context/PositionContext';
import { CameraView } from '../../device/camera';
import { useHeading } from '../../hooks/useHeading';
import { useIsShowing } from '../../hooks/useIsShowing';
import { useLayout } from '../../hooks/useLayout';
import { useList } from '../../lib/lists';
import { useGo } from '../../navigation/useGo';
import { space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { StaleBanner } from '../common';
import { useSteering } from '../simulation';
import { Dock } from './Dock';
import { EdgeArrows } from './EdgeArrows';
import { EnterCodeSheet } from './EnterCodeSheet';
import { AccuracyHint, AlignedHint, CheckingHint } from './Hints';
import { LabelRing } from './LabelRing';
import { Obstacle } from './Obstacle';
import { GuideCard } from './GuideCard';
import { Radar } from './Radar';
import { SightList } from './SightList';
import { useAlignment } from './useAlignment';
import { useLabelScene } from './useLabelScene';
import { useMarkers } from './useMarkers';

interface Props {
  guideTo?: string;
  onGuide(postId?: string): void;
  onCameraError(): void;
}

/** A list shows the posts in `only`, or else all that are around. */
type OpenSheet = { name: 'code' } | { name: 'list'; only?: Set<string> };

/** The camera, and everything that lies over it. */
export function LiveView({ guideTo, onGuide, onCameraError }: Props) {
  const styles = useStyles();
  const go = useGo();
  const { top } = useSafeAreaInsets();
  const [view, onViewLayout] = useLayout();
  const [field, onFieldLayout] = useLayout();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const showing = useIsShowing();
  const attending = showing && !sheet;

  const posts = useList('posts');
  const position = usePosition({ ask: showing });
  const compass = useHeading(showing);
  const scene = useLabelScene(
    showing ? position.fix : null,
    posts.rows,
    field,
    guideTo,
  );
  const markers = useMarkers(view, attending);
  const { headingDeg, gesture, dragging, movedDeg, reset } = useAlignment(
    compass.bearingDeg,
    view.width,
    useSteering(attending),
  );

  const anyAround = scene !== null && scene.around.length > 0;
  const labelled = anyAround && compass.status === 'ready';
  const obstructed = showing && (!anyAround || compass.status === 'none');

  const closeSheet = () => setSheet(null);
  const listAll = () => setSheet({ name: 'list' });
  const open = useCallback(
    ({ id }: Post) => {
      setSheet(null);
      go('PostDetail', { id });
    },
    [go],
  );
  const choose = useCallback(
    (sights: Sight<Post>[]) =>
      sights.length === 1
        ? open(sights[0].post)
        : setSheet({
            name: 'list',
            only: new Set(sights.map(({ post }) => post.id)),
          }),
    [open],
  );
  const pressLabel = useCallback(
    ({ sights }: Slot<Post>) => dragging.current || choose(sights),
    [choose, dragging],
  );

  return (
    <View style={styles.stage} onLayout={onViewLayout}>
      <CameraView onCodes={markers.onCodes} onError={onCameraError} />
      {showing && <StatusBar barStyle="light-content" />}
      <View style={[styles.statusBar, { height: top }]} />
      <StaleBanner list={posts} />
      {labelled && (
        <AccuracyHint
          needsCalibration={compass.needsCalibration}
          position={position}
        />
      )}
      {labelled && movedDeg !== 0 && (
        <AlignedHint byDeg={movedDeg} onReset={reset} />
      )}

      <View style={styles.field} onLayout={onFieldLayout}>
        {labelled && (
          <GestureDetector gesture={gesture}>
            <View
              style={[styles.field, markers.checking && styles.aside]}
              collapsable={false}
            >
              <LabelRing
                slots={scene.slots}
                headingDeg={headingDeg}
                elevationDeg={compass.elevationDeg}
                field={field}
                viewHeight={view.height}
                onPress={pressLabel}
              />
            </View>
          </GestureDetector>
        )}
        {obstructed && (
          <Obstacle
            posts={posts}
            position={position}
            compass={compass}
            scene={scene}
            onGuide={onGuide}
            onOpen={open}
          />
        )}
      </View>

      {labelled && (
        <EdgeArrows
          slots={scene.slots}
          headingDeg={headingDeg}
          onPress={choose}
        />
      )}
      {scene && (
        <GuideCard
          scene={scene}
          headingDeg={labelled ? headingDeg : undefined}
          onList={choose}
          onStopGuiding={() => onGuide()}
        />
      )}
      <Dock
        onList={anyAround ? listAll : undefined}
        onEnterCode={() => setSheet({ name: 'code' })}
      >
        {labelled && <Radar scene={scene} headingDeg={headingDeg} />}
      </Dock>
      {markers.checking && <CheckingHint />}

      {sheet?.name === 'code' && <EnterCodeSheet onClose={closeSheet} />}
      {sheet?.name === 'list' && (
        <SightList
          sights={
            scene?.around.filter(
              ({ post }) => sheet.only?.has(post.id) ?? true,
            ) ?? []
          }
          here={scene?.here ?? []}
          headingDeg={compass.status === 'ready' ? headingDeg : null}
          onOpen={open}
          onGuide={post => {
            closeSheet();
            onGuide(post.id);
          }}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = themed(palette => ({
  stage: {
    flex: 1,
    gap: space.sm,
    paddingBottom: 12,
    overflow: 'hidden',
    backgroundColor: palette.stage,
  },
  statusBar: { backgroundColor: palette.scrim },
  field: { flex: 1 },
  aside: { opacity: 0, pointerEvents: 'none' },
}));
