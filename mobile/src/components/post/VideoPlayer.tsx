import type { Media } from '@park-guide/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { VideoView } from '../../device/video';
import { useCachedFile } from '../../offline/useCachedFile';
import { useIsShowing } from '../../hooks/useIsShowing';
import { serverUrl } from '../../lib/http';
import { toast } from '../../lib/prompts';
import { themed } from '../../styles/themed';
import { Button, Card } from '../common';
import { Picture } from '../gallery/Picture';
import { DownloadNotice } from './DownloadNotice';

const formatLength = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Plays from a downloaded copy, which then works offline. A visitor who would rather not wait can stream. */
export function VideoPlayer({
  video,
  poster = video,
}: {
  video: Media;
  poster?: Media;
}) {
  const styles = useStyles();
  const showing = useIsShowing();
  const [mode, setMode] = useState<'poster' | 'download' | 'stream'>('poster');
  const file = useCachedFile(video.url, { download: mode === 'download' });
  const uri = {
    poster: null,
    download: file.uri,
    stream: serverUrl(video.url),
  }[mode];

  const onError = () => {
    toast("This video can't be played just now.", 'error');
    setMode('poster');
  };

  if (mode === 'download' && !uri) {
    return (
      <Card>
        <DownloadNotice what="video" file={file} />
        <Button
          label="Play without saving"
          variant="plain"
          onPress={() => setMode('stream')}
        />
      </Card>
    );
  }
  return (
    <Card
      flush
      style={[
        styles.frame,
        { aspectRatio: Math.max(video.width / video.height, 3 / 4) },
      ]}
    >
      {uri ? (
        <VideoView
          uri={uri}
          label={video.altText || 'Video'}
          paused={!showing}
          onError={onError}
        />
      ) : (
        <>
          <Picture
            media={poster}
            size="thumb"
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.shade}>
            <Button
              label={`Play video · ${formatLength(video.durationSec ?? 0)}`}
              icon="play-arrow"
              onPress={() => setMode('download')}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = themed(palette => ({
  frame: { backgroundColor: palette.stage },
  shade: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.scrim,
  },
}));
