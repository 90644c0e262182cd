export interface VideoViewProps {
  uri: string;
  label: string;
  paused: boolean;
  onError(): void;
}
