import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoViewProps } from './video.types';

export function VideoView({ uri, label, ...rest }: VideoViewProps) {
  return (
    <Video
      source={{ uri }}
      // Only React Native's own components understand `aria-label`.
      accessibilityLabel={label}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={StyleSheet.absoluteFill}
      {...rest}
    />
  );
}
