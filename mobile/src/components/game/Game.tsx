import { countOf, type ArGame, type Media, type Post } from '@park-guide/core';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { CameraView } from '../../device/camera';
import { useCachedFile } from '../../offline/useCachedFile';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Badge, Button, Card, Notice, Txt } from '../common';
import { DownloadNotice } from '../post/DownloadNotice';
import type { FromScene } from './messages';
import { ModelScene } from './ModelScene';
import { Targets } from './Targets';
import { useAnchor } from './useAnchor';
import { useRound } from './useRound';

interface Props {
  post: Post;
  game: ArGame & { model: Media };
  onNoCamera(): void;
}

export function Game({ post, game, onNoCamera }: Props) {
  const styles = useStyles();
  const model = useCachedFile(game.model.url, { download: true });
  const [scene, setScene] = useState<FromScene>();
  const { anchor, onCodes } = useAnchor(post.markerCode);
  const playable =
    useSyncExternalStore(anchor.subscribe, () => anchor.get() !== null) &&
    scene === 'loaded';
  const { score, targets, secondsLeft, hit, restart } = useRound(
    game,
    playable,
  );
  const over = secondsLeft === 0;

  if (!model.uri) {
    return <DownloadNotice what="game" file={model} />;
  }
  if (scene === 'failed') {
    return (
      <Notice
        icon="view-in-ar"
        title="The 3D model couldn't be shown"
        message="Close other apps and try again."
      >
        <Button
          label="Try again"
          icon="refresh"
          onPress={() => setScene(undefined)}
        />
      </Notice>
    );
  }
  return (
    <View style={styles.stage}>
      <CameraView onCodes={onCodes} onError={onNoCamera} />
      <ModelScene modelUri={model.uri} anchor={anchor} onState={setScene} />
      <View style={[layout.wrap, styles.board]}>
        <Badge tone="brand" icon="star" label={`Score ${score}`} />
        <Badge
          tone={secondsLeft > 10 ? 'brand' : 'warning'}
          icon="timer"
          label={`${secondsLeft} s`}
        />
      </View>
      {playable && !over && <Targets targets={targets} onHit={hit} />}
      {!playable && !over && (
        <Card style={styles.panel}>
          <Txt variant="strong" role="status" centred>
            {scene
              ? `Point the camera at the “${post.title}” marker`
              : 'Getting the game ready…'}
          </Txt>
          <Txt variant="small" tone="quiet" centred>
            Keep it in view, and tap as many stars as you can.
          </Txt>
        </Card>
      )}
      {over && (
        <Card style={styles.panel}>
          <Txt
            variant="heading"
            role="alert"
            centred
          >{`Time's up! You scored ${countOf(score, 'point')}`}</Txt>
          <PlayAgain onPress={restart} />
        </Card>
      )}
    </View>
  );
}

/** Wakes after a moment, so that a tap meant for the last target does not wipe the score. */
function PlayAgain({ onPress }: { onPress(): void }) {
  const [awake, setAwake] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAwake(true), 1000);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      label="Play again"
      icon="replay"
      disabled={!awake}
      onPress={onPress}
    />
  );
}

const useStyles = themed(palette => ({
  stage: { flex: 1, backgroundColor: palette.stage },
  board: {
    justifyContent: 'space-between',
    padding: space.md,
    paddingBottom: 0,
  },
  panel: { margin: space.md, marginTop: 'auto' },
}));
