import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { deliver, type WebSceneProps } from './webScene.types';

// A frame is see-through only while its colour scheme is that of its page.
const FRAME = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  colorScheme: 'light',
} as const;

export function WebScene<ToPage, FromPage>({
  page,
  title,
  ref,
  style,
  ...handlers
}: WebSceneProps<ToPage, FromPage>) {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      send: message =>
        frame.current?.contentWindow?.postMessage(JSON.stringify(message)),
    }),
    [],
  );

  const receive = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frame.current?.contentWindow) {
      deliver(event.data, handlers);
    }
  });
  useLayoutEffect(() => {
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, []);

  return (
    <View style={[styles.scene, style]}>
      <iframe
        ref={frame}
        title={title}
        src={`${import.meta.env.BASE_URL}pages/${page}.html`}
        style={FRAME}
      />
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
