import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { WebScene } from '../../device/webScene';
import type { WebSceneHandle } from '../../device/webScene.types';
import type { Store } from '../../lib/store';
import { readCachedBase64 } from '../../offline/fileCache';
import type { Anchor, FromScene, ToScene } from './messages';

// A multiple of four, so that each piece is whole base64.
const PIECE_LENGTH = 2 ** 19;

interface Props {
  modelUri: string;
  anchor: Store<Anchor | null>;
  onState(state: FromScene): void;
}

/** The 3D model, drawn on the marker. A web view cannot fetch a local file, so the model goes in as messages. */
export function ModelScene({ modelUri, anchor, onState }: Props) {
  const scene = useRef<WebSceneHandle<ToScene>>(null);
  const animated = !useReducedMotion();

  useEffect(
    () =>
      anchor.subscribe(() =>
        scene.current?.send({ type: 'anchor', anchor: anchor.get() }),
      ),
    [anchor],
  );

  async function sendModel() {
    const base64 = await readCachedBase64(modelUri);
    for (let start = 0; start < base64.length; start += PIECE_LENGTH) {
      scene.current?.send({
        type: 'piece',
        base64: base64.slice(start, start + PIECE_LENGTH),
      });
    }
    scene.current?.send({ type: 'load', animated });
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <WebScene<ToScene, FromScene>
        ref={scene}
        page="game"
        title="The game's 3D model"
        transparent
        onReady={() => sendModel().catch(() => onState('failed'))}
        onMessage={onState}
      />
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
