import type { Media } from '@park-guide/core';
import { useMemo, useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { remoteUri } from '../../offline/fileCache';
import { useCachedFile } from '../../offline/useCachedFile';
import { themed } from '../../styles/themed';
import { Icon } from '../common';

interface Props {
  media: Media;
  /** `full` shows the thumbnail until the whole picture has come. */
  size: 'thumb' | 'full';
  fit?: 'cover' | 'contain';
  /** Without one the picture is decoration. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

function useLayer(url: string | undefined) {
  const { uri: stored, state } = useCachedFile(url, { download: true });
  const [outcome, setOutcome] = useState({ uri: '', loaded: false });
  // A phone with no room for the file can still show it from the server.
  const uri = url && state === 'failed' ? remoteUri(url) : stored;
  // A browser loads the image again whenever a handler changes.
  const image = useMemo(
    () =>
      uri === null
        ? null
        : {
            source: { uri },
            onLoad: () => setOutcome({ uri, loaded: true }),
            onError: () => setOutcome({ uri, loaded: false }),
          },
    [uri],
  );
  const settled = outcome.uri === uri;
  return {
    loaded: settled && outcome.loaded,
    broken: settled && !outcome.loaded,
    image,
  };
}

export function Picture({ media, size, fit = 'cover', label, style }: Props) {
  const styles = useStyles();
  const thumb = useLayer(media.thumbUrl);
  const full = useLayer(
    size === 'full' && media.kind === 'image' ? media.url : undefined,
  );
  const look = {
    resizeMode: fit,
    style: StyleSheet.absoluteFill,
    fadeDuration: 0,
    accessibilityIgnoresInvertColors: true,
  };
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, fit === 'cover' && styles.blank, style]}
    >
      {thumb.broken && !full.loaded && (
        <Icon name="image-not-supported" tone="fieldBorder" size={32} />
      )}
      {thumb.image && !full.loaded && (
        <Image testID="thumbnail" {...look} {...thumb.image} />
      )}
      {full.image && <Image testID="whole-picture" {...look} {...full.image} />}
    </View>
  );
}

const useStyles = themed(palette => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  blank: { backgroundColor: palette.quietTint },
}));
