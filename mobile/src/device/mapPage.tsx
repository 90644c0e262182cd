import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useReducer,
  useRef,
} from 'react';
import { StyleSheet } from 'react-native';
import { useCoarseAngle } from '../hooks/useCoarseAngle';
import { atlasFiles } from './atlas';
import type { MapSurfaceProps } from './map.types';
import type { FromMapPage, ToMapPage } from './mapDrawing';
import { WebScene } from './webScene';
import type { WebSceneHandle } from './webScene.types';

/** The bundled Leaflet page, for browsers and for Android without a Google key. */
export function PageMap({
  ref,
  atlas,
  scheme,
  colors,
  view,
  drawing,
  facingDeg,
  interactive,
  onEvent,
}: MapSurfaceProps) {
  const page = useRef<WebSceneHandle<ToMapPage>>(null);
  const [loads, countLoad] = useReducer((count: number) => count + 1, 0);
  const deg = useCoarseAngle(facingDeg);
  const currentView = useEffectEvent(() => view);

  useEffect(() => {
    page.current?.send({
      type: 'start',
      atlas,
      colors,
      interactive,
      view: currentView(),
    });
  }, [loads, atlas, colors, interactive]);
  useEffect(() => {
    page.current?.send({ type: 'draw', drawing });
  }, [loads, drawing]);
  useEffect(() => {
    page.current?.send({ type: 'face', deg });
  }, [loads, deg]);
  useImperativeHandle(
    ref,
    () => ({
      moveTo: (to, animated) =>
        page.current?.send({ type: 'move', view: to, animated }),
    }),
    [],
  );

  function receive(message: FromMapPage) {
    if (message.type !== 'needTile') {
      return onEvent(message);
    }
    const { tile } = message;
    void atlasFiles
      .tileUrl(atlas, scheme, tile)
      .then(url => page.current?.send({ type: 'tile', tile, url }));
  }

  return (
    <WebScene
      page="map"
      title="Map of the park"
      ref={page}
      style={!interactive && styles.untouchable}
      onReady={countLoad}
      onMessage={receive}
    />
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
