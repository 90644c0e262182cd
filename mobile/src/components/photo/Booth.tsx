import type { Media } from '@park-guide/core';
import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { CameraView, type CameraHandle } from '../../device/camera';
import { savePhoto } from '../../device/photoLibrary';
import { shareFiles } from '../../device/share';
import { snapshot } from '../../device/snapshot';
import { useCachedFile } from '../../offline/useCachedFile';
import { useLayout } from '../../hooks/useLayout';
import { toast } from '../../lib/prompts';
import { space } from '../../styles/theme';
import { themed } from '../../styles/themed';
import { Button } from '../common';
import { DownloadNotice } from '../post/DownloadNotice';

/**
 * A live camera cannot be captured with the views above it. So a still is
 * taken and put under the frame, and once it has loaded the two are captured.
 */
export function Booth({
  frame,
  onNoCamera,
}: {
  frame: Media;
  onNoCamera(): void;
}) {
  const styles = useStyles();
  const file = useCachedFile(frame.url, { download: true });
  const [room, onLayout] = useLayout();
  const camera = useRef<CameraHandle>(null);
  const composition = useRef<View>(null);
  const [shot, setShot] = useState<{ still?: string }>();

  const fail = () => {
    toast("The photo couldn't be saved. Try again.", 'error');
    setShot(undefined);
  };

  const capture = () => {
    if (camera.current) {
      setShot({});
      camera.current.takePhoto().then(still => setShot({ still }), fail);
    }
  };

  async function keep() {
    const name = `park-photo-${Date.now()}.jpg`;
    const uri = await snapshot(composition, { format: 'jpg', name });
    if ((await savePhoto(uri, name)) === 'saved') {
      toast('Photo saved');
    } else {
      await shareFiles([{ uri, name, type: 'image/jpeg' }]);
    }
    setShot(undefined);
  }

  if (!file.uri) {
    return <DownloadNotice what="frame" file={file} />;
  }
  const scale = Math.min(room.width / frame.width, room.height / frame.height);
  return (
    <>
      <View style={styles.room} onLayout={onLayout}>
        <View
          style={{
            width: Math.floor(frame.width * scale),
            height: Math.floor(frame.height * scale),
          }}
        >
          <CameraView ref={camera} onError={onNoCamera} />
          <View
            ref={composition}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {shot?.still && (
              <Still
                uri={shot.still}
                onShown={() => keep().catch(fail)}
                onError={fail}
              />
            )}
            <Image
              testID="frame"
              source={{ uri: file.uri }}
              fadeDuration={0}
              style={StyleSheet.absoluteFill}
            />
          </View>
        </View>
      </View>
      <Button
        label="Capture"
        icon="photo-camera"
        busy={Boolean(shot)}
        onPress={capture}
        style={styles.shutter}
      />
    </>
  );
}

function Still({
  uri,
  ...handlers
}: {
  uri: string;
  onShown(): void;
  onError(): void;
}) {
  // In a browser a new handler loads the image again, which would save the photo twice.
  const [{ onShown, onError }] = useState(handlers);
  return (
    <Image
      testID="still"
      source={{ uri }}
      fadeDuration={0}
      onLoad={onShown}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = themed(palette => ({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.stage,
  },
  shutter: { margin: space.md },
}));
