import { compassPoint, formatDistance, type Post } from '@park-guide/core';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import type { Position } from '../../context/PositionContext';
import type { useHeading } from '../../hooks/useHeading';
import type { List } from '../../lib/lists';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { usePalette } from '../../styles/themed';
import { Button, Icon, ListNotice, Txt, type IconName } from '../common';
import { VisitOffer } from '../simulation';
import { CompassButton } from './CompassButton';
import { useOverCamera } from './overCamera';
import { SightRow } from './SightRow';
import type { Scene } from './useLabelScene';
import { howToAllow, MapButton, SettingsButton } from './WaysOn';

interface Props {
  posts: List<unknown>;
  position: Position;
  compass: ReturnType<typeof useHeading>;
  scene: Scene | null;
  onGuide(postId: string): void;
  onOpen(post: Post): void;
}

const NEAREST_LISTED = 3;
const WHY_LOCATION =
  'Labels need your location to show which way each post lies. Markers scan without it.';

function Reason({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<{ icon?: IconName; title: string; message: string }>) {
  const { brandText } = usePalette();
  return (
    <>
      <View style={layout.row}>
        {icon ? (
          <Icon name={icon} tone="brandText" />
        ) : (
          <ActivityIndicator color={brandText} aria-hidden />
        )}
        <Txt variant="heading" role="heading" style={layout.fill}>
          {title}
        </Txt>
      </View>
      <Txt variant="small" tone="quiet">
        {message}
      </Txt>
      <View style={layout.wrap}>
        {children}
        <MapButton />
      </View>
    </>
  );
}

function NoPosition({ position }: Pick<Props, 'position'>) {
  switch (position.status) {
    case 'unasked':
    case 'asking':
      return (
        <Reason
          icon="my-location"
          title="Allow location"
          message={WHY_LOCATION}
        />
      );
    case 'denied':
    case 'blocked':
      return (
        <Reason
          icon="location-off"
          title="Location access is off"
          message={`${WHY_LOCATION} ${howToAllow(position)}`}
        >
          <SettingsButton {...position} />
        </Reason>
      );
    case 'off':
      return (
        <Reason
          icon="location-off"
          title="Location is off"
          message={`${WHY_LOCATION} Turn on location for this device.`}
        >
          <SettingsButton {...position} />
        </Reason>
      );
    default:
      return (
        <Reason
          title="Locating…"
          message="This is quickest under open sky. Markers scan already."
        />
      );
  }
}

function FirstReason({
  posts,
  position,
  compass,
  scene,
  onGuide,
  onOpen,
}: Props) {
  if (!scene) {
    return <NoPosition position={position} />;
  }
  if (!scene.nearest) {
    return <ListNotice list={posts} />;
  }
  if (scene.around.length === 0) {
    const { post, metres, bearingDeg } = scene.nearest;
    return (
      <Reason
        icon="explore"
        title="No posts within 1 km"
        message={`The nearest is ${post.title}, ${formatDistance(metres)} to the ${compassPoint(bearingDeg)}.`}
      >
        <Button
          icon="near-me"
          label="Guide me"
          onPress={() => onGuide(post.id)}
        />
      </Reason>
    );
  }
  return (
    <Reason
      icon="explore-off"
      title="No compass"
      message="Labels need one to know which way you face. Markers still scan, and these posts are nearest."
    >
      <View style={styles.nearest}>
        {scene.around.slice(0, NEAREST_LISTED).map(sight => (
          <SightRow
            key={sight.post.id}
            sight={sight}
            way={compassPoint(sight.bearingDeg)}
            reached={scene.here.includes(sight)}
            onOpen={onOpen}
          />
        ))}
      </View>
      <CompassButton onPress={compass.request} />
    </Reason>
  );
}

/** Why there are no labels, and what to do. It sits low, leaving room to aim at a marker. */
export function Obstacle(props: Props) {
  const { panel } = useOverCamera();
  return (
    <ScrollView contentContainerStyle={styles.low}>
      <View style={[panel, styles.panel]}>
        <FirstReason {...props} />
        <VisitOffer />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  low: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  nearest: { width: '100%', gap: space.sm },
  panel: { gap: 12, padding: space.md },
});
