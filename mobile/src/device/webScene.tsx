import { useImperativeHandle, useMemo, useReducer, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { pages } from '../generated/pages';
import { deliver, type WebSceneProps } from './webScene.types';

// An address outside the whitelist is opened by the system, not blocked.
const EVERY_ORIGIN = ['*'];
const isOwnPage = ({ url }: { url: string }) => url === 'about:blank';

export function WebScene<ToPage, FromPage>({
  page,
  title,
  ref,
  transparent,
  style,
  ...handlers
}: WebSceneProps<ToPage, FromPage>) {
  const view = useRef<WebView>(null);
  const [life, revive] = useReducer((count: number) => count + 1, 0);
  const source = useMemo(() => ({ html: pages[page] }), [page]);
  useImperativeHandle(
    ref,
    () => ({
      send: message => view.current?.postMessage(JSON.stringify(message)),
    }),
    [],
  );

  return (
    <WebView
      key={life}
      ref={view}
      testID={`${page}-page`}
      accessibilityLabel={title}
      source={source}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isOwnPage}
      onMessage={event => deliver(event.nativeEvent.data, handlers)}
      onRenderProcessGone={() => revive()}
      onContentProcessDidTerminate={() => revive()}
      scrollEnabled={false}
      // Otherwise a form around the map takes every vertical drag on Android.
      nestedScrollEnabled
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      setSupportMultipleWindows={false}
      textZoom={100}
      containerStyle={style}
      style={transparent && styles.transparent}
    />
  );
}

const styles = StyleSheet.create({
  transparent: { backgroundColor: 'transparent' },
});
