import {
  formatDistance,
  spokenDistance,
  type Post,
  type Sight,
} from '@park-guide/core';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { sectionKinds } from '../../config/kinds';
import type { Angle } from '../../hooks/useCoarseAngle';
import { useGo } from '../../navigation/useGo';
import { layout } from '../../styles/layout';
import { space, TARGET } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Button, Icon, IconButton, KindDisc, Touch, Txt } from '../common';
import { ONE_LINE, useOverCamera } from './overCamera';
import type { Scene } from './useLabelScene';

interface CardProps {
  post: Post;
  note: string;
  spokenNote?: string;
  /** In place of the section's icon. */
  emblem?: ReactNode;
}

function PostCard({
  post,
  note,
  spokenNote = note,
  emblem,
  children,
}: PropsWithChildren<CardProps>) {
  const styles = useStyles();
  const { panel } = useOverCamera();
  const go = useGo();
  return (
    <View style={[panel, styles.card]}>
      <Touch
        label={`${post.title}, ${spokenNote}`}
        onPress={() => go('PostDetail', { id: post.id })}
        style={styles.post}
      >
        {emblem ?? <KindDisc {...sectionKinds[post.section]} size={TARGET} />}
        <View style={layout.fill}>
          <Txt variant="strong" {...ONE_LINE}>
            {post.title}
          </Txt>
          <Txt variant="label" tone="brandText" {...ONE_LINE}>
            {note}
          </Txt>
        </View>
        {!children && <Icon name="chevron-right" tone="quiet" />}
      </Touch>
      {children}
    </View>
  );
}

function Pointer({
  bearingDeg,
  headingDeg,
}: {
  bearingDeg: number;
  headingDeg: Angle;
}) {
  const styles = useStyles();
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearingDeg - headingDeg.get()}deg` }],
  }));
  return (
    <Animated.View style={[styles.pointer, turned]}>
      <Icon name="navigation" tone="onBrand" size={28} />
    </Animated.View>
  );
}

interface Props {
  scene: Scene;
  /** Left out when there is no compass. */
  headingDeg?: Angle;
  onList(sights: Sight<Post>[]): void;
  onStopGuiding(): void;
}

/** The post that the visitor has reached, or else the one that they are being guided to. */
export function GuideCard({
  scene: { here, guided },
  headingDeg,
  onList,
  onStopGuiding,
}: Props) {
  const go = useGo();
  const reached = here[0]?.post;
  const reachedTitle = reached?.title;
  useEffect(() => {
    if (reachedTitle) {
      AccessibilityInfo.announceForAccessibility(
        `You're here: ${reachedTitle}`,
      );
    }
  }, [reachedTitle]);

  useEffect(() => {
    if (guided && reached) {
      onStopGuiding();
    }
  }, [guided, reached, onStopGuiding]);

  if (reached) {
    return (
      <PostCard post={reached} note="You're here">
        {here.length > 1 && (
          <Button
            variant="plain"
            label={`+${here.length - 1} more`}
            onPress={() => onList(here)}
          />
        )}
      </PostCard>
    );
  }
  return (
    guided && (
      <PostCard
        post={guided.post}
        note={`${formatDistance(guided.metres)} away`}
        spokenNote={`guiding, ${spokenDistance(guided.metres)} away`}
        emblem={
          headingDeg && (
            <Pointer bearingDeg={guided.bearingDeg} headingDeg={headingDeg} />
          )
        }
      >
        <IconButton
          icon="route"
          label="Show the walk on the map"
          onPress={() => go('ParkMap', { focus: guided.post.id })}
        />
        <IconButton icon="close" label="Stop guiding" onPress={onStopGuiding} />
      </PostCard>
    )
  );
}

const useStyles = themed(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.md,
    padding: space.sm,
    borderRadius: space.xl,
  },
  post: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  pointer: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TARGET,
    backgroundColor: palette.brand,
  },
}));
