import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from './types';
import { useCodeOutput } from './useCodeOutput';

export function Viewfinder(props: ViewfinderProps) {
  const { ref, onCodes, onError } = props;
  const camera = useRef<CameraRef>(null);
  const codes = useCodeOutput(props, camera);
  const photos = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  const [scans, shoots] = [Boolean(onCodes), Boolean(ref)];
  // The camera sets each output's orientation again whenever this array is new.
  const outputs = useMemo(
    () => [...(scans ? [codes] : []), ...(shoots ? [photos] : [])],
    [scans, codes, shoots, photos],
  );

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const { filePath } = await photos.capturePhotoToFile({}, {});
        return `file://${filePath}`;
      },
    }),
    [photos],
  );

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive
      outputs={outputs}
      orientationSource="interface"
      resizeMode="cover"
      // Android's default surface cannot lie under a transparent WebView.
      implementationMode="compatible"
      allowHapticsAndSystemSoundsPlayback
      onPreviewStarted={() => onCodes?.([])}
      onError={onError}
    />
  );
}
